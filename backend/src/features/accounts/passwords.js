import argon2 from 'argon2';
import { randomToken } from '../../platform/secrets.js';

// OWASP's figures for argon2id. The library's default would take 64 MB for each sign-in.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they compose an accented letter.
export const hashPassword = (password) => argon2.hash(password.normalize(), COST);

let decoyHash;

/** Takes as long without a hash as with one, so that timing does not tell who has an account. */
export async function passwordMatches(hash, password) {
  decoyHash ??= hashPassword(randomToken());
  return argon2.verify(hash ?? (await decoyHash), password.normalize());
}
