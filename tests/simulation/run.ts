import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { findPostgres } from '../../scripts/find-programs';
import { openDatabase } from './machinery/database';
import { REQUIRED_PATHS } from './paths';
import { simulate } from './simulate';

const USAGE = `npm run simulate -- [options]
  --seeds N       how many seeds to run (160)
  --first N       the first of them (1)
  --size N        sales in each seed (120)
  --processes N   how many to share them among (one for each core)
  --database X    postgres (where it is installed) or embedded
  --trace         print every row that either side writes`;
/** A run with this many debits must reach every path. */
const LONG_RUN_DEBITS = 100_000;

function readOptions() {
  const text = (value) => ({ type: 'string', default: String(value) });
  const { values } = parseArgs({
    options: {
      seeds: text(160),
      first: text(1),
      size: text(120),
      processes: text(availableParallelism()),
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

const inDigits = (count) => count.toLocaleString('en');

/** As docs/reliability.md shows it. */
function printTable(figures, paths) {
  const taken = (...names) => names.map((name) => inDigits(paths[name] ?? 0)).join(' · ');
  const excused = Object.keys(paths).filter((path) => path.startsWith('excused'));
  const rows = {
    ...Object.fromEntries(Object.entries(figures).map(([name, count]) => [name, inDigits(count)])),
    'Crashes · stalls · outages of all servers': taken(
      'fault: crash',
      'fault: stall',
      'fault: serverOutage',
    ),
    'Lost requests · lost replies': taken('fault: lostRequest', 'fault: lostReply'),
    'Overpaid at rest, with the merchant asked': taken('overpaid at rest'),
    'Excused refusals': inDigits(excused.reduce((count, path) => count + paths[path], 0)),
    Seconds: inDigits(Math.round(process.uptime())),
  };
  console.log('\n| | Count |\n| --- | ---: |');
  for (const name in rows) console.log(`| ${name} | ${rows[name]} |`);
}

async function runAll(options) {
  const { size, database } = options;
  const [figures, paths] = [{ Seeds: 0, Violations: 0 }, {}];
  await shareSeeds(options, ({ seed, violation, ...result }) => {
    addUp(figures, { ...result.figures, Seeds: 1, Violations: violation ? 1 : 0 });
    addUp(paths, result.paths);
    if (figures.Seeds % 20 === 0) console.log(`${figures.Seeds} of ${options.seeds} seeds done`);
    if (!violation) return;
    console.log(`Seed ${seed} broke "${violation.check}" at ${violation.at}: ${violation.detail}`);
    console.log(
      `  npm run simulate -- --first ${seed} --seeds 1 --size ${size} --database ${database} --trace`,
    );
  });

  for (const path of Object.keys(paths).sort()) {
    console.log(`${inDigits(paths[path]).padStart(9)}  ${path}`);
  }
  printTable(figures, paths);
  const unreached = REQUIRED_PATHS.filter((path) => !paths[path]);
  const isLong = figures['Debits in the books'] >= LONG_RUN_DEBITS;
  if (isLong && unreached.length > 0) console.log(`Never reached: ${unreached.join('; ')}`);
  if (figures.Violations > 0 || (isLong && unreached.length > 0)) process.exitCode = 1;
}

let options;
try {
  options = readOptions();
} catch (error) {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exit(2);
}
await (process.send ? runSeeds(options) : runAll(options));
