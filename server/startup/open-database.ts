import { randomBytes } from 'node:crypto';
import type { Logger } from 'pino';
import type { Database } from '../db/database';
import { migrate } from '../db/migrate';
import type { OnClose } from './parts';
import type { Settings } from './settings';

export async function connect(settings: Settings, log: Logger): Promise<Database> {
  if (!settings.databaseUrl) return (await import('../db/embedded')).openEmbedded(settings.dataDir);
  const { openPostgres } = await import('../db/postgres');
  return openPostgres(settings.databaseUrl, {
    connections: settings.databaseConnections,
    onError: (err) => log.warn({ err }, 'PostgreSQL dropped an idle connection'),
  });
}

/** Connects, migrates, and refuses a database that was made in the other mode. */
export async function openDatabase(
  settings: Settings,
  log: Logger,
  onClose: OnClose,
): Promise<{ db: Database; secret: string }> {
  const { mode } = settings;
  const db = await connect(settings, log);
  onClose(() => db.destroy());
  await migrate(db).catch((cause: NodeJS.ErrnoException) => {
    const setting = settings.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
    throw new Error(`Cannot use the database at ${setting}: ${cause.message || cause.code}`);
  });

  await db
    .insertInto('installation')
    .values({ mode, secret: mode === 'sandbox' ? randomBytes(32).toString('hex') : null })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const made = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  const secret = settings.secret ?? made.secret;
  if (made.mode !== mode || !secret) {
    throw new Error(`MODE is ${mode}, but this database was made in ${made.mode} mode.`);
  }
  return { db, secret };
}
