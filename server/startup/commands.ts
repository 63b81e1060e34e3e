import { parseArgs } from 'node:util';
import manifest from '../../package.json' with { type: 'json' };
import { createLogger } from './logger';
import type { Launch } from './open-context';
import { openParts, type Running } from './parts';
import { DEFAULT_PORT, localUrl, readSettings } from './settings';
import { startSimulator } from './simulator';

const HELP = `Usage: upi-autopay [command]

  serve [--no-worker]  The app, the API and the collector (the default)
  worker               The collector alone; any number may run
  sandbox              The simulated providers alone, for several processes to share
  doctor               Checks the settings, database, clock and keys; moves no money
  admin …              The operator's jobs; see upi-autopay admin --help

Settings are environment variables. The main ones:

  MODE          sandbox (default) or live
  HOST, PORT    127.0.0.1 and 8100 (the sandbox command: 8101)
  PUBLIC_URL    Where payers and providers reach the server
  DATA_DIR      The embedded database and the sandbox's books (default .data)
  DATABASE_URL  PostgreSQL, in place of the embedded database
  SANDBOX_URL   A sandbox started separately, in place of the built-in one

docs/going-live.md lists them all.`;

/** A second signal ends the process at once, which loses nothing that was acknowledged. */
function runUntilSignal(running: Running & { metricsUrl?: string }, announcement: string): void {
  const signals = ['SIGINT', 'SIGTERM'];
  const stop = (): void => {
    for (const signal of signals) process.off(signal, stop);
    void running.close().then(() => process.exit(0));
  };
  for (const signal of signals) process.on(signal, stop);
  console.log(announcement + (running.metricsUrl ? `\nMetrics: ${running.metricsUrl}` : ''));
}

async function serve(launch: Launch, args: string[]): Promise<void> {
  const { values } = parseArgs({ args, options: { 'no-worker': { type: 'boolean' } } });
  const { startServer } = await import('./start-server');
  const server = await startServer(launch, { worker: !values['no-worker'] });
  const { mode } = launch.settings;
  runUntilSignal(server, `Upi Autopay Collection is ready, in ${mode} mode: ${server.url}`);
}

async function worker(launch: Launch, args: string[]): Promise<void> {
  parseArgs({ args });
  const { startWorker } = await import('./start-worker');
  runUntilSignal(
    await startWorker(launch),
    `The worker is ready, in ${launch.settings.mode} mode.`,
  );
}

async function sandbox({ settings, loadSandbox }: Launch, args: string[]): Promise<void> {
  parseArgs({ args });
  if (settings.mode === 'live') throw new Error('MODE is live, which has no sandbox.');
  // With no settings at all, it sits beside a server that has none.
  const port = settings.env.PORT ? settings.port : DEFAULT_PORT + 1;
  const publicUrl = settings.publicUrl ?? localUrl(settings.host, DEFAULT_PORT);
  const kit = await loadSandbox();
  const running = await openParts((onClose) =>
    startSimulator(kit, { ...settings, port, publicUrl }, onClose),
  );
  runUntilSignal(running, `The sandbox is ready: ${running.url}`);
}

const COMMANDS = new Map(Object.entries({ serve, worker, sandbox }));

/** Each command loads only the code that it runs. */
export async function runCommand(
  argv: string[],
  { builtAppDir, loadSandbox }: { builtAppDir: string } & Pick<Launch, 'loadSandbox'>,
): Promise<void> {
  const [name = 'serve', ...args] = argv[0]?.startsWith('-') ? ['serve', ...argv] : argv;
  const launch = (): Launch => {
    const settings = readSettings(process.env, builtAppDir);
    return { settings, log: createLogger(settings.logLevel), loadSandbox };
  };

  if (name === 'admin') return (await import('../admin/admin')).admin(launch, args);
  if (name === 'help' || args.includes('--help') || args.includes('-h')) return console.log(HELP);
  if (args.includes('--version')) return console.log(manifest.version);
  if (name === 'doctor') {
    parseArgs({ args });
    return (await import('./doctor')).doctor(launch);
  }
  const command = COMMANDS.get(name);
  if (!command) throw new Error(`There is no command "${name}".\n\n${HELP}`);
  return command(launch(), args);
}
