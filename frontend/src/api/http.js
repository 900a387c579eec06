import axios from 'axios';
import { API_URL } from '../constants/server';

export const TIMEOUT_MS = 15_000;

export const http = axios.create({
  baseURL: API_URL,
  timeout: TIMEOUT_MS,
  // A list repeats its key: child_id=a&child_id=b.
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
});
