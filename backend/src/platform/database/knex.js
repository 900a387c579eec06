import { createRequire } from 'node:module';

/** Knex, loaded at its first use: it is a fifth of the server's start, and no hot path needs it. */
export const knex = (settings) => createRequire(import.meta.url)('knex')(settings);
