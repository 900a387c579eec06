// Renders the app's icons from frontend/assets/mark.svg.
import { join } from 'node:path';
import sharp from 'sharp';

const ASSETS = join(import.meta.dirname, '../frontend/assets');
const ACCENT = '#9b59b6';
const CLEAR = '#0000';

// `share` is the mark's part of the width. Android may crop all but the middle 61% of its icon.
const ICONS = [
  { name: 'icon', size: 1024, share: 0.66, background: ACCENT },
  { name: 'icon-foreground', size: 1024, share: 0.48, background: CLEAR },
  { name: 'splash', size: 1024, share: 0.64, background: CLEAR },
  { name: 'notification', size: 96, share: 0.92, background: CLEAR },
  { name: 'favicon', size: 96, share: 0.8, background: ACCENT },
];

for (const { name, size, share, background } of ICONS) {
  const input = await sharp(join(ASSETS, 'mark.svg'), { density: 720 })
    .resize(Math.round(size * share))
    .toBuffer();
  const icon = sharp({ create: { width: size, height: size, channels: 4, background } });
  icon.composite([{ input }]);
  // The App Store refuses an icon that has an alpha channel.
  if (background === ACCENT) icon.removeAlpha();
  await icon.png({ compressionLevel: 9 }).toFile(join(ASSETS, `${name}.png`));
}
