// Installs the committed HEAD as a user would, from `npm pack` and from a git URL, and runs it.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, relative, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import manifest from '../../package.json' with { type: 'json' };
import { Client } from '../support/client';
import { START } from '../support/samples';
import { SandboxClient } from '../support/sandbox-client';
import { preview, society, xlsx } from '../support/sheets';

const SHIPPED = [
  /^(package\.json|README\.md|CHANGELOG\.md|docs\/[\w-]+\.md|docs\/alerts\.yml)$/,
  /^dist\/(cli|server\/[\w-]+)\.js$/,
  /^dist\/app\/.+\.(html|js|css|svg|png|woff2|webmanifest)(\.br|\.gz)?$/,
];
/** What a checkout gathers once it has been worked in. */
const LEFTOVERS = ['.env', '.data/database/PG_VERSION', 'dist/native/index.html'];

const scratch = mkdtempSync(join(tmpdir(), 'upi-autopay-package-'));

function run(cwd: string, program: string, ...args: string[]) {
  execFileSync(program, args, { cwd, stdio: ['ignore', 'ignore', 'inherit'] });
}

const npm = (cwd: string, ...args: string[]) =>
  run(cwd, 'npm', ...args, '--prefer-offline', '--no-audit', '--no-fund', '--loglevel=error');

function pack(clone: string) {
  npm(clone, 'ci', '--ignore-scripts', '--include=dev');
  for (const path of LEFTOVERS.map((leftover) => join(clone, leftover))) {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, '');
  }
  npm(clone, 'pack', '--pack-destination', scratch);
  return join(
    scratch,
    readdirSync(scratch).find((name) => name.endsWith('.tgz'))!,
  );
}

function checkContents(installed: string) {
  const files = readdirSync(installed, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(installed, join(entry.parentPath, entry.name)))
    .filter((path) => !path.startsWith('node_modules/'));
  const strays = files.filter((path) => !SHIPPED.some((pattern) => pattern.test(path)));
  assert.deepEqual(strays, [], `The package holds files that it should not: ${strays.join(', ')}`);
}

async function checkApp(visitor: Client) {
  assert.equal((await visitor.call('GET', '/')).headers.get('location'), '/app/');
  const page = await visitor.get('/app/');
  const scripts = [...page.matchAll(/<script[^>]* src="(\/app\/[^"]+)"/g)].map(([, path]) => path);
  assert.ok(scripts.length > 0, 'The page loads no script.');
  for (const path of scripts) {
    const { status, headers, body } = await visitor.call('GET', path);
    assert.equal(status, 200, path);
    assert.match(headers.get('content-type') ?? '', /javascript/, path);
    assert.ok(body.length > 0, path);
  }
}

async function checkCollection(server: SandboxClient) {
  await server.moveClock(START);
  const merchant = await server.merchant({ enach: true });
  const mandates = [
    await merchant.activeMandate(),
    await merchant.activeMandate({ rail: 'enach' }),
  ];
  await server.moveTo('2040-04-01');
  for (const mandate of mandates) {
    const { charges, violations } = await server.ledger(mandate);
    assert.deepEqual(violations, []);
    assert.deepEqual(
      charges.map(({ status, amountPaise }) => [status, amountPaise]),
      Array(3).fill(['succeeded', 2500_00]),
    );
    assert.equal((await merchant.mandate(mandate.id)).status, 'completed');
  }
}

async function addressOf(output: NodeJS.ReadableStream) {
  for await (const line of createInterface(output)) {
    const url = / is ready\b.*(http:\S+)/.exec(line)?.[1];
    if (url) return url;
  }
  throw new Error('upi-autopay ended before it was ready.');
}

async function checkInstall(name: string, source: string) {
  const folder = mkdtempSync(join(scratch, 'install-'));
  npm(folder, 'install', '--prefix', folder, source);
  checkContents(join(folder, 'node_modules', manifest.name));

  const server = spawn(join(folder, 'node_modules/.bin/upi-autopay'), {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  try {
    const client = new SandboxClient(await addressOf(server.stdout));
    server.stdout.pipe(process.stdout);
    await checkApp(client);
    await checkCollection(client);
    assert.equal((await preview(await client.merchant(), xlsx(society(3)))).counts.ready, 3);
  } finally {
    server.kill('SIGTERM');
    await exited;
  }
  assert.equal(server.exitCode, 0);
  console.log(`From ${name}, upi-autopay serves the app and collects a mandate on each rail.`);
}

try {
  const clone = join(scratch, 'clone');
  run(scratch, 'git', 'clone', '--quiet', resolve(import.meta.dirname, '../..'), clone);
  await checkInstall('npm pack', pack(clone));
  await checkInstall('a git URL', `git+${pathToFileURL(clone).href}`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
