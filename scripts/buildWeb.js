// Exports the web app into WEB_DIR or frontend/dist, unless it is newer than its sources.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const ROOT = resolve(import.meta.dirname, '..');
const OUTPUT = resolve(process.env.WEB_DIR || join(ROOT, 'frontend/dist'));
const SOURCES = [
  'rules',
  'frontend/src',
  'frontend/public',
  'frontend/assets',
  'frontend/app.config.js',
  'frontend/metro.config.js',
  'package-lock.json',
];
// Written last, so that its date also says that the build finished.
const WORKER = join(OUTPUT, 'service-worker.js');

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

function filesUnder(path) {
  if (!statSync(path, { throwIfNoEntry: false })?.isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

async function compress(file) {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 };
  writeFileSync(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }));
}

/** What the app needs to open: the page, the files that it names, and the fonts and images. */
function shellOf(files) {
  const page = readFileSync(join(OUTPUT, 'index.html'), 'utf8');
  const paths = files.map((file) => `/app/${relative(OUTPUT, file).replaceAll('\\', '/')}`);
  return ['/app/', ...paths.filter((path) => page.includes(path) || /\.(ttf|png)$/.test(path))];
}

const sources = SOURCES.flatMap((path) => filesUnder(join(ROOT, path)));
if (changedAt(`${WORKER}.gz`) < Math.max(...sources.map(changedAt))) {
  // Standard output belongs to whatever runs this, such as `npm pack`.
  console.error('Building the web app. The first time takes a minute or two.');
  execSync(`npx expo export --platform web --output-dir "${OUTPUT}"`, {
    cwd: join(ROOT, 'frontend'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', WEB_BASE_PATH: '/app' },
    stdio: 'pipe',
    encoding: 'utf8',
  });
  const files = filesUnder(OUTPUT).filter((file) => file !== WORKER);
  await Promise.all(files.filter((file) => /\.(js|css|html|ttf|wasm)$/.test(file)).map(compress));
  const worker = readFileSync(WORKER, 'utf8');
  writeFileSync(WORKER, worker.replace('FILES = []', `FILES = ${JSON.stringify(shellOf(files))}`));
  await compress(WORKER);
}
