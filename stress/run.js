// Runs each scenario on each engine, in a process of its own. docs/reliability.md describes them.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Semaphore } from 'async-mutex';
import { Argument, InvalidArgumentError, Option, program } from 'commander';
import { SCENARIOS } from './scenarios/index.js';

const ENGINES = ['postgres', 'sqlite'];
const RUNNER = new URL('./runScenario.js', import.meta.url);
// Much of a short scenario is spent waiting for a time-out, so several can share two cores.
const SHORT_AT_ONCE = 3;

function readSeed(text) {
  if (!/^[1-9]\d{0,5}$/.test(text)) throw new InvalidArgumentError('Give 1 to 999999.');
  return Number(text);
}

program
  .name('npm run stress --')
  .addArgument(new Argument('[scenario...]', 'all by default').choices(Object.keys(SCENARIOS)))
  .addOption(new Option('--engine <name>', 'both by default').choices(ENGINES))
  .option('--short', 'the small version, for CI')
  .option('--seed <number>', 'decides every choice that the families make', readSeed, 1)
  .parse();
const { engine: onlyEngine, short, seed } = program.opts();

async function runOne(name, engine) {
  const startedAt = performance.now();
  let result = { problems: ['The scenario ended without a result.'] };
  const child = fork(RUNNER, [JSON.stringify({ name, engine, short, seed })]);
  child.on('message', (message) => (result = message));
  await once(child, 'close');

  const { problems, summary } = result;
  const seconds = ((performance.now() - startedAt) / 1000).toFixed(0);
  const heading = `${problems.length > 0 ? 'FAIL' : 'ok  '} ${name} on ${engine} (${seconds} s)`;
  console.log([heading, summary, ...problems].filter(Boolean).join('\n       '));
  return problems.length === 0;
}

const names = program.args.length > 0 ? program.args : Object.keys(SCENARIOS);
const turns = new Semaphore(short ? SHORT_AT_ONCE : 1);
console.log(`Seed ${seed}`);
const passes = await Promise.all(
  names.flatMap((name) =>
    (SCENARIOS[name].engines ?? ENGINES)
      .filter((engine) => engine === (onlyEngine ?? engine))
      .map((engine) => turns.runExclusive(() => runOne(name, engine))),
  ),
);
const failed = passes.filter((passed) => !passed).length;
console.log(`${passes.length - failed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
