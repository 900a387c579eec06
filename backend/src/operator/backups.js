// A backup is a folder laid out like DATA_DIR: the SQLite file, and the photos that it names.
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { openDatabase } from '../platform/database/index.js';
import { mediaFileName } from '../platform/mediaStore.js';
import { counted, progress, requireConsent, tell } from './terminal.js';

const SNAPSHOT_TRIES = 3;
const BUSY_TRIES = 150;
const BUSY_RETRY_MS = 100;

function layoutIn(folder, { databaseUrl, sqliteFile, mediaDir }) {
  if (databaseUrl) {
    throw new Error(
      'DATABASE_URL is set. For PostgreSQL use pg_dump and pg_restore, and copy the media folder.',
    );
  }
  return {
    sqliteFile: resolve(folder, basename(sqliteFile)),
    mediaDir: resolve(folder, basename(mediaDir)),
  };
}

const migrate = async (config) => (await openDatabase(config)).close();

async function withFile(file, work) {
  const connection = new Sqlite(file, { fileMustExist: true });
  try {
    return await work(connection);
  } finally {
    connection.close();
  }
}

/** What a database file holds, or null if it is damaged or is not ours. */
async function inspect(file) {
  try {
    return await withFile(file, (connection) => {
      if (connection.pragma('quick_check', { simple: true }) !== 'ok') return null;
      const column = (sql) => connection.prepare(sql).pluck().all();
      const [centers, accounts, bookings] = ['centers', 'profiles', 'bookings'].flatMap((name) =>
        column(`SELECT COUNT(*) FROM ${name}`),
      );
      const photos = column('SELECT key FROM media').map(mediaFileName);
      return { centers, accounts, bookings, photos };
    });
  } catch (error) {
    if (/^SQLITE_(NOTADB|CORRUPT|ERROR)/.test(error.code)) return null;
    throw error;
  }
}

const describe = ({ centers, accounts, bookings, photos }) =>
  `${counted(centers, 'center')}, ${counted(accounts, 'account')}, ${counted(bookings, 'booking')} and ${counted(photos.length, 'photo')}`;

const filesIn = async (folder) => (existsSync(folder) ? readdir(folder) : []);

/** Copies the photos that `to` lacks, since one never changes. Gives those that `from` lacks too. */
async function copyPhotos(names, from, to) {
  await mkdir(to, { recursive: true });
  const present = new Set(await readdir(to));
  const advance = progress('Copying photos', names.length);
  const missing = [];
  for (const name of names) {
    advance();
    if (present.has(name)) continue;
    const bytes = await readFile(join(from, name)).catch((error) => {
      if (error.code !== 'ENOENT') throw error;
      missing.push(name);
    });
    if (!bytes) continue;
    await writeFile(join(to, `${name}.partial`), bytes, { flush: true });
    await rename(join(to, `${name}.partial`), join(to, name));
  }
  return missing;
}

async function removeOthers(folder, names, kept) {
  const wanted = new Set(kept);
  for (const name of names) if (!wanted.has(name)) await rm(join(folder, name), { force: true });
}

const reportMissing = (missing) =>
  missing.length > 0 && tell(`No file was found for these photos: ${missing.join(' ')}`);

export async function backup(config, folder) {
  const target = layoutIn(folder, config);
  if (!existsSync(config.sqliteFile)) {
    throw new Error(`There is no database in ${config.dataDir}. Check DATA_DIR.`);
  }
  await migrate(config);
  if ((await filesIn(folder)).length > 0) {
    throw new Error(`${folder} is not empty. Name a new folder for each backup.`);
  }
  await mkdir(folder, { recursive: true });

  // The database gets its name last, so that a backup which was cut short cannot be restored.
  const snapshot = `${target.sqliteFile}.partial`;
  let contents, missing;
  // A photo that is deleted while we copy calls for a later snapshot, which no longer names it.
  for (let tries = 0; tries < SNAPSHOT_TRIES && missing?.length !== 0; tries++) {
    await rm(snapshot, { force: true });
    await withFile(config.sqliteFile, (live) => live.prepare('VACUUM INTO ?').run(snapshot));
    contents = await inspect(snapshot);
    if (!contents) throw new Error('The copy failed its integrity check.');
    missing = await copyPhotos(contents.photos, config.mediaDir, target.mediaDir);
  }
  await removeOthers(target.mediaDir, await readdir(target.mediaDir), contents.photos);
  await rename(snapshot, target.sqliteFile);
  reportMissing(missing);
  console.log(`Backed up ${describe(contents)} from ${config.dataDir} to ${resolve(folder)}.`);
}

/** SQLite's own copy is one transaction, so a running server sees the old data or the new. */
async function copyDatabase(source, destination) {
  for (let tries = 0; tries < BUSY_TRIES; tries++) {
    // The driver reports a destination that was locked at the start as a copy of no pages.
    if ((await source.backup(destination)).totalPages > 0) return;
    await sleep(BUSY_RETRY_MS);
  }
  throw new Error('The database stayed locked. Stop the server, and restore again.');
}

async function setAside(file) {
  const aside = `${file}.damaged-${Date.now()}`;
  for (const suffix of ['', '-wal', '-shm']) {
    if (existsSync(file + suffix)) await rename(file + suffix, aside + suffix);
  }
  tell(`The damaged database is kept as ${aside}. Restart any server that had it open.`);
}

/** Takes the settings and no open database, because the database may be what is broken. */
export async function restore(config, folder, options) {
  const source = layoutIn(folder, config);
  if (source.sqliteFile === config.sqliteFile) throw new Error(`${folder} is DATA_DIR itself.`);
  if (!existsSync(source.sqliteFile)) throw new Error(`${folder} holds no finished backup.`);
  const contents = await inspect(source.sqliteFile);
  if (!contents) throw new Error(`The backup in ${folder} is damaged. Nothing was changed.`);

  if (existsSync(config.sqliteFile)) {
    const current = await inspect(config.sqliteFile);
    if (!current || current.centers + current.accounts > 0) {
      const replaced = current ? describe(current) : 'damaged database and its photos';
      const consequence = `This replaces the ${replaced} in ${config.dataDir} with the backup’s ${describe(contents)}.`;
      await requireConsent(consequence, options);
    }
    if (!current) await setAside(config.sqliteFile);
  }

  const earlierPhotos = await filesIn(config.mediaDir);
  reportMissing(await copyPhotos(contents.photos, source.mediaDir, config.mediaDir));
  await withFile(source.sqliteFile, (connection) => copyDatabase(connection, config.sqliteFile));
  await migrate(config);
  // With no record left of them, nothing else would ever erase these.
  await removeOthers(config.mediaDir, earlierPhotos, contents.photos);
  console.log(`Restored ${describe(contents)} to ${config.dataDir}.`);
}
