import { databaseRestarts, databaseStalls } from './databaseOutages.js';
import { fullDisk } from './fullDisk.js';
import { gatewayTroubles } from './gatewayTroubles.js';
import { kills } from './kills.js';
import { races } from './races.js';
import { reconnections } from './reconnections.js';
import { shutdowns } from './shutdowns.js';

/**
 * Each is `{short, full, run(rig, size), tolerates?, engines?}`. `run` resolves to a line that
 * says what it did, and `tolerates` names the kinds of failed answer that its fault may cause.
 * Those that wait longest come first.
 */
export const SCENARIOS = {
  stalls: databaseStalls,
  gateway: gatewayTroubles,
  kills,
  restarts: databaseRestarts,
  disk: fullDisk,
  races,
  sockets: reconnections,
  shutdowns,
};
