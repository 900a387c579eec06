// One scenario on one engine, then the audit. Sends `{summary, problems}` to run.js.
import pTimeout from 'p-timeout';
import { auditRig } from './audit.js';
import { createRig } from './rig.js';
import { SCENARIOS } from './scenarios/index.js';

const LIMITS_MS = { short: 110_000, full: 900_000 };
const PROBLEMS_SHOWN = 10;

const { name, engine, short, seed } = JSON.parse(process.argv[2]);
const scenario = SCENARIOS[name];
const size = short ? 'short' : 'full';
const rig = createRig({ engine, seed, short });

process.on('exit', rig.dismantle);
for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) process.on(event, () => process.exit(1));

async function play() {
  await rig.openStorage();
  const story = await scenario.run(rig, scenario[size]);
  const { findings, totals } = await auditRig(rig);
  return {
    summary: [story, rig.answers.describe(), totals].join('\n       '),
    findings,
  };
}

const { summary, findings } = await pTimeout(play(), { milliseconds: LIMITS_MS[size] }).catch(
  (error) => ({ summary: rig.answers.describe(), findings: [error.stack, ...rig.loggedErrors()] }),
);
const problems = [...new Set([...rig.answers.faultsBeyond(scenario.tolerates), ...findings])];
process.send({ summary, problems: problems.slice(0, PROBLEMS_SHOWN) }, () => process.exit());
