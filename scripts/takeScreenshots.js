// Drives the demo in Chromium, and writes the README's picture of it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { CHROMIUM, PHONE } from '../e2e/support/browser.js';
import { button, choose, fill, tap } from '../e2e/support/steps.js';

const GAP = 16;
const SETTLE_MS = 2000;

async function capture(page) {
  const shots = [];
  async function shoot() {
    await page.waitForTimeout(SETTLE_MS);
    shots.push(await page.screenshot());
  }
  await tap(page, /Sign in/);
  await fill(page, { 'E-mail': 'parent@example.com', Password: 'dropcare-demo' });
  await tap(page, 'Sign in');
  await tap(page, /^Washington/);
  await shoot();
  await button(page, /^Acorn House.* mi /).click();
  await tap(page, 'Book');
  await page.getByRole('radiogroup', { name: 'Date' }).getByRole('radio').nth(6).click();
  await choose(page, /^Drop-off/);
  await shoot();
  await tap(page, 'Continue to pay');
  await shoot();
  await tap(page, /^Pay /);
  await tap(page, 'View booking');
  await shoot();
  return shots;
}

const dataDir = mkdtempSync(join(tmpdir(), 'dropcare-screens-'));
const server = spawn(process.execPath, ['backend/bin/dropcare.js', 'serve', '--demo'], {
  env: { ...process.env, PORT: '0', DATA_DIR: dataDir, LOG_LEVEL: 'error' },
});
const browser = await chromium.launch(CHROMIUM);
try {
  const [url] = /http:\S+/.exec(await once(server.stdout, 'data'));
  const page = await browser.newPage(PHONE);
  await page.goto(url);
  const shots = await capture(page);
  const { width, height } = PHONE.viewport;
  const size = { width: shots.length * (width + GAP) + GAP, height: height + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: '#d9d4de' } })
    .composite(
      shots.map((input, index) => ({ input, left: GAP + index * (width + GAP), top: GAP })),
    )
    .png({ palette: true })
    .toFile('docs/screens.png');
} finally {
  await browser.close();
  server.kill();
  await once(server, 'exit');
  rmSync(dataDir, { recursive: true });
}
