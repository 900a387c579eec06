import { startLink } from './link.js';
import { startWorld } from './world.js';

/**
 * Two servers in this process on one database, each with its own connections and clock. On
 * PostgreSQL the second reaches it through its `link`.
 */
export async function twinWorldsFor(test) {
  const first = await startWorld();
  const { DATABASE_URL } = first.settings;
  const link = DATABASE_URL ? await startLink(() => DATABASE_URL) : null;
  const second = await startWorld({ env: { ...first.settings, DATABASE_URL: link?.url } });
  test.after(async () => {
    await second.stop();
    await link?.close();
    await first.stop();
  });
  return [first, { ...second, link }];
}
