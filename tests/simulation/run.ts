import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { findPostgres } from '../../scripts/find-programs';
import { openDatabase } from './machinery/database';
import { REQUIRED_PATHS } from './paths';
import { simulate } from './simulate';

const USAGE = `npm run simulate -- [options]
  --seeds N       how many seeds to run (200)
  --first N       the first of them (1)
  --size N        sales in each seed (36)
  --processes N   how many to share them among (2)
  --database X    postgres (where it is installed) or embedded
  --trace         print every row that either side writes`;
/** A run with this many debits must reach every path. */
const LONG_RUN_DEBITS = 100_000;

function readOptions() {
  const text = (value) => ({ type: 'string', default: String(value) });
  const { values } = parseArgs({
    options: {
      seeds: text(200),
      first: text(1),
      size: text(36),
      processes: text(Math.min(2, availableParallelism())),
      database: text(findPostgres() ? 'postgres' : 'embedded'),
      trace: { type: 'boolean' },
    },
  });
  for (const name of ['seeds', 'first', 'size', 'processes']) {
    if (!/^[1-9]\d{0,8}$/.test(values[name]))
      throw new Error(`--${name} takes a whole number from 1.`);
    values[name] = Number(values[name]);
  }
  if (!['postgres', 'embedded'].includes(values.database)) {
    throw new Error('--database takes postgres or embedded.');
  }
  return values;
}

/** In a child process: runs each seed that the parent hands it, until it is handed none. */
async function runSeeds({ database: engine, size, trace }) {
  // On Ctrl-C the parent goes, and this must outlive it to stop its PostgreSQL.
  process.on('SIGINT', () => {});
  const database = await openDatabase(engine);
  process.once('disconnect', () => database.close());
  const answer = (result) => process.connected && process.send(result);
  process.on('message', async (seed) => {
    answer(await simulate(database, { seed, sales: size, log: trace && console.log }));
  });
  if (!answer('ready')) await database.close();
}

async function shareSeeds({ first, seeds, processes }, onResult) {
  let next = first;
  async function keepBusy() {
    const child = fork(import.meta.filename, process.argv.slice(2));
    child.on('message', (message) => {
      if (message !== 'ready') onResult(message);
      if (next < first + seeds) child.send(next++);
      else child.disconnect();
    });
    const [code] = await once(child, 'exit');
    if (code !== 0) throw new Error('A simulation process failed.');
  }
  await Promise.all(Array.from({ length: Math.min(processes, seeds) }, keepBusy));
}

function addUp(sums, counts) {
  for (const name in counts) sums[name] = (sums[name] ?? 0) + counts[name];
}

function print(counts, names = Object.keys(counts)) {
  for (const name of names)
    console.log(`${counts[name].toLocaleString('en').padStart(9)}  ${name}`);
}

async function runAll(options) {
  const { size, database } = options;
  const [figures, paths] = [{ seeds: 0, violations: 0 }, {}];
  await shareSeeds(options, ({ seed, violation, ...result }) => {
    addUp(figures, { ...result.figures, seeds: 1, violations: violation ? 1 : 0 });
    addUp(paths, result.paths);
    if (figures.seeds % 20 === 0) console.log(`${figures.seeds} of ${options.seeds} seeds done`);
    if (!violation) return;
    console.log(`Seed ${seed} broke "${violation.check}" at ${violation.at}: ${violation.detail}`);
    console.log(
      `  npm run simulate -- --first ${seed} --seeds 1 --size ${size} --database ${database} --trace`,
    );
  });

  print(paths, Object.keys(paths).sort());
  console.log();
  print({ ...figures, [`seconds on ${database}`]: Math.round(process.uptime()) });
  const unreached = REQUIRED_PATHS.filter((path) => !paths[path]);
  const isLong = figures.debits >= LONG_RUN_DEBITS;
  if (isLong && unreached.length > 0) console.log(`Never reached: ${unreached.join('; ')}`);
  if (figures.violations > 0 || (isLong && unreached.length > 0)) process.exitCode = 1;
}

let options;
try {
  options = readOptions();
} catch (error) {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exit(2);
}
await (process.send ? runSeeds(options) : runAll(options));
