// Runs every suite that this machine can, and says which it cannot. With --no-skips, that fails.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { startPostgres } from '../tests/support/postgres';
import { findChromium, findPostgres } from './find-programs';

const { values } = parseArgs({ options: { 'no-skips': { type: 'boolean' } } });

async function passes(
  script: string,
  args: string[],
  env: NodeJS.ProcessEnv = {},
): Promise<boolean> {
  const child = spawn(process.execPath, [`node_modules/${script}`, ...args], {
    stdio: 'inherit',
    env: { ...process.env, CLI_PATH: 'dist/cli.js', TEST_DATABASE_URL: undefined, ...env },
  });
  return (await once(child, 'close'))[0] === 0;
}

const vitest = (args: string[], env?: NodeJS.ProcessEnv): Promise<boolean> =>
  passes('vitest/vitest.mjs', ['run', ...args], env);

async function onPostgres(): Promise<boolean> {
  const postgres = await startPostgres();
  const env = { TEST_DATABASE_URL: postgres.url };
  try {
    const api = await vitest(['tests/api'], env);
    // Each of these starts several processes, and fills the machine by itself.
    return (await vitest(['tests/processes', '--no-file-parallelism'], env)) && api;
  } finally {
    await postgres.stop();
  }
}

const SUITES = [
  {
    name: 'Unit, contract, API and simulation tests, on the embedded database',
    run: () => vitest(['--exclude', 'tests/processes/**']),
  },
  {
    name: 'API, race and crash tests, on PostgreSQL',
    lacks: !findPostgres() && "PostgreSQL's initdb was not found",
    run: onPostgres,
  },
  {
    name: 'Browser tests, in Chromium',
    lacks: !findChromium() && 'Chromium was not found on the PATH or in CHROMIUM_PATH',
    run: () => passes('@playwright/test/cli.js', ['test']),
  },
];

const summary: string[] = [];
for (const { name, lacks, run } of SUITES) {
  if (!lacks) console.log(`\n${name}`);
  const passed = lacks ? !values['no-skips'] : await run();
  summary.push(
    lacks ? `SKIPPED  ${name}: ${lacks}.` : `${passed ? 'passed ' : 'FAILED '}  ${name}`,
  );
  if (!passed) process.exitCode = 1;
}
console.log(`\n${summary.join('\n')}`);
