import { hash, randomBytes } from 'node:crypto';

export const randomToken = () => randomBytes(32).toString('base64url');

/** For values that are looked up but must not be readable from the database. */
export const digest = (text) => hash('sha256', text, 'base64url');
