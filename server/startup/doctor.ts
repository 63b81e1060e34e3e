// `upi-autopay doctor`. It only reads: nothing is migrated, sent or charged.
import { accessSync, constants, existsSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { sql } from 'kysely';
import { judgeReading } from '../actions/holds/judge-reading';
import { HOLD_WARNINGS, MAX_SKEW_MS, holdStateOf } from '../actions/holds/watch';
import { VERDICT_COLUMNS } from '../db/account-tables';
import type { Database } from '../db/database';
import { takeReading } from '../db/watch';
import { type Accounts, checkProviders } from '../providers/check-providers';
import { type Finding, fine, type Verdict, wrong } from '../providers/findings';
import { createHttpTransport } from '../providers/http-transport';
import { readProviderSettings } from '../providers/settings';
import type { Transport } from '../providers/transport';
import type { Launch } from './open-context';
import { connect } from './open-database';
import { type OnClose, openParts } from './parts';
import { DEFAULT_PORT, localUrl } from './settings';
import { openSimulator } from './simulator';

/** Faults are likeliest on the newest accounts, and each one costs a call. */
const MOST_ACCOUNTS = 10;

type Tell = (subject: string, verdict: Verdict) => void;

function faultOf(error: unknown): Verdict {
  const { message, code } = error as NodeJS.ErrnoException;
  return wrong(message || (code ?? 'It failed.'));
}

/** The other clock was read between `from` and `to` on ours. */
function clockVerdict(other: string, read: Date, from: number, to: number): Verdict {
  const offMs = Math.max(from - read.getTime(), read.getTime() - to);
  return offMs > MAX_SKEW_MS
    ? wrong(`This machine and ${other} are ${Math.round(offMs / 1000)} s apart. Set up NTP.`)
    : fine(`This machine agrees with ${other}.`);
}

async function newestAccounts(db: Database): Promise<Accounts> {
  const on = async (rail: 'upi' | 'enach'): Promise<string[]> => {
    const { account, status } = VERDICT_COLUMNS[rail];
    const rows = await db
      .selectFrom('businesses')
      .select(`${account} as account`)
      .where(status, '=', 'active')
      .orderBy('createdAt', 'desc')
      .limit(MOST_ACCOUNTS)
      .execute();
    return rows.flatMap((row) => row.account ?? []);
  };
  return { adyen: await on('upi'), razorpay: await on('enach') };
}

/** The embedded database takes one process at a time, so it is not opened. */
function checkDataDir(dataDir: string, tell: Tell): void {
  let existing = resolve(dataDir);
  while (!existsSync(existing)) existing = dirname(existing);
  accessSync(`${existing}/`, constants.W_OK);
  tell('Database', fine('It is the embedded one, and DATA_DIR can be written.'));
}

/** Also a hold that the next start would find. A database from 1.0.0 has no heartbeat to go by. */
async function checkHold(db: Database, tell: Tell): Promise<void> {
  const { rows } = await sql`select from pg_class where oid = to_regclass('watch')`.execute(db);
  if (rows.length === 0) return;
  const reading = await takeReading(db);
  const row = { ...reading.stored, ...judgeReading(reading, reading.databaseNow, null) };
  const { hold } = holdStateOf(row);
  if (hold) tell('Collection', wrong(HOLD_WARNINGS[hold]));
  else if (row.upiUnchecked) {
    tell('Collection', wrong('No report from Adyen covers the restore. Run: admin reconcile'));
  }
}

async function checkDatabase(
  { settings, log }: Launch,
  tell: Tell,
  onClose: OnClose,
): Promise<Accounts | void> {
  if (!settings.databaseUrl) return checkDataDir(settings.dataDir ?? '.', tell);
  const db = await connect(settings, log);
  onClose(() => db.destroy());
  const from = Date.now();
  const { rows } = await sql<{ now: Date; isSetUp: boolean; isReadOnly: boolean }>`
    select clock_timestamp() as now, to_regclass('installation') is not null as is_set_up,
      current_setting('transaction_read_only')::boolean as is_read_only`.execute(db);
  const { now, isSetUp, isReadOnly } = rows[0]!;
  tell('Clock', clockVerdict('the database', now, from, Date.now()));
  if (isReadOnly) return tell('Database', wrong('DATABASE_URL leads to a read-only database.'));

  const made = isSetUp && (await db.selectFrom('installation').select('mode').executeTakeFirst());
  if (!made) return tell('Database', fine('It is empty. The first start will set it up.'));
  if (made.mode !== settings.mode) {
    return tell(
      'Database',
      wrong(`MODE is ${settings.mode}, but it was made in ${made.mode} mode.`),
    );
  }
  tell('Database', fine('PostgreSQL answers.'));
  await checkHold(db, tell);
  return newestAccounts(db);
}

async function checkKeys(
  { settings, loadSandbox }: Launch,
  accounts: Accounts,
  tell: Tell,
  onClose: OnClose,
): Promise<void> {
  const publicUrl = settings.publicUrl ?? localUrl(settings.host, DEFAULT_PORT);
  const simulator =
    settings.mode === 'sandbox'
      ? await openSimulator(
          await loadSandbox(),
          { ...settings, dataDir: undefined, publicUrl },
          onClose,
        )
      : undefined;
  const providers = readProviderSettings(simulator?.env ?? settings.env);
  const http = createHttpTransport(providers);
  onClose(() => http.close());
  const network = simulator?.simulateNetwork(http.transport) ?? http.transport;

  // A machine and its database can be wrong together, and the providers' answers are dated.
  let clock: Verdict | undefined;
  const transport: Transport = async (request) => {
    const from = Date.now();
    const answer = await network(request);
    const date = answer.kind === 'answered' && answer.headers.date;
    if (date) clock ??= clockVerdict('the providers', new Date(String(date)), from, Date.now());
    return answer;
  };
  const now = simulator?.clock.now() ?? new Date();
  for (const finding of await checkProviders(providers, { transport, now, accounts })) {
    tell(finding.subject, finding);
  }
  if (clock) tell('Clock', clock);
}

export async function doctor(readLaunch: () => Launch): Promise<void> {
  const levels: Finding['level'][] = [];
  const tell: Tell = (subject, { level, text }) => {
    levels.push(level);
    for (const line of text.split('\n')) console.log(`${level.padEnd(5)}  ${subject}: ${line}`);
  };

  async function examine(onClose: OnClose): Promise<object> {
    const launch = readLaunch();
    const isLive = launch.settings.mode === 'live';
    tell(
      'Settings',
      isLive
        ? fine('Live mode.')
        : { level: 'note', text: 'Sandbox mode: no real key is used or checked.' },
    );
    const accounts = await checkDatabase(launch, tell, onClose).catch((error) =>
      tell('Database', faultOf(error)),
    );
    await checkKeys(launch, accounts ?? { adyen: [], razorpay: [] }, tell, onClose);
    return {};
  }
  await openParts(examine).then(
    (parts) => parts.close(),
    (error) => tell('Settings', faultOf(error)),
  );

  if (levels.includes('wrong')) throw new Error('Mend what is marked wrong, and run this again.');
  console.log("Nothing is wrong. Only a provider's own test webhook can check its signing key.");
}
