import * as kit from '../../sandbox/kit';
import { createLogger } from '../../server/startup/logger';
import { readSettings, type Settings } from '../../server/startup/settings';
import { startServer } from '../../server/startup/start-server';
import { createDatabase } from './postgres';
import { START } from './samples';
import { SandboxClient } from './sandbox-client';

/**
 * Starts what `upi-autopay serve` starts, in this process, with its clock at `start`. Data is in
 * memory, or in a fresh database on the PostgreSQL at TEST_DATABASE_URL. Starting takes seconds, so
 * share one server in a file and give each test its own `merchant()`.
 */
export async function startTestServer({
  env = {} as Record<string, string>,
  worker = true,
  start = START as string | null,
  overrides = {} as Partial<Settings>,
} = {}) {
  const postgresUrl = env.DATABASE_URL ? undefined : process.env.TEST_DATABASE_URL;
  const database = postgresUrl ? await createDatabase(postgresUrl) : undefined;
  const read = readSettings({ PORT: '0', DATABASE_URL: database?.url, ...env }, 'dist/app');
  const settings = { ...read, dataDir: env.DATA_DIR, ...overrides };

  const logs: string[] = [];
  const log = createLogger(settings.logLevel, {
    write(line) {
      logs.push(line);
      if (JSON.parse(line).level >= 50) process.stderr.write(line);
    },
  });

  const running = await startServer({ settings, log, loadSandbox: async () => kit }, { worker });
  let closing: Promise<unknown> | undefined;
  const server = Object.assign(new SandboxClient(running.url), {
    context: running.context,
    metricsUrl: running.metricsUrl,
    databaseUrl: settings.databaseUrl,
    logs,
    close: () => (closing ??= running.close().then(() => database?.drop())),
  });
  if (start) await server.moveClock(start);
  return server;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
