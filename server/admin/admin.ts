import { parseArgs } from 'node:util';
import { normaliseMobile } from '../../domain/normalise';
import { RAILS } from '../../domain/vocabulary';
import { type Decision, decideBusiness } from '../actions/accounts/decide-business';
import type { Context } from '../actions/context';
import { settleCase } from '../actions/settle-case';
import { type Launch, openContext } from '../startup/open-context';
import { openParts } from '../startup/parts';
import { serverUrl } from '../startup/settings';
import { listBusinesses, listCases, listFeedback } from './listings';

const HELP = `Usage: upi-autopay admin <job>

  businesses [--all]                   Those that wait for approval on either rail
  link <business> <account> [--rail R] Link a provider account made by hand, and activate
  activate <business> [--rail R]       Approve without waiting for the provider's verdict
  reject <business> --reason TEXT [--rail R]
                                       Reject, which lets the owner correct the PAN and bank account
  cases [--all]                        The open cases
  settle <case> --note TEXT [--result succeeded|failed]
                                       Close a case; --result also decides its unresolved debit
  feedback                             What merchants have sent

<business> is its id or its owner's mobile. R is upi (default) or enach.
Lists print one JSON object a line, newest first, up to --limit (default 100).`;

const OPTIONS = {
  all: { type: 'boolean', default: false },
  limit: { type: 'string', default: '100' },
  rail: { type: 'string', default: 'upi' },
  reason: { type: 'string' },
  note: { type: 'string' },
  result: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
} as const;

type Values = ReturnType<typeof parseArgs<{ options: typeof OPTIONS }>>['values'];
/** Returns the lines to print. */
type Job = (context: Context) => Promise<string[]>;

function given(value: string | undefined, name: string): string {
  if (!value?.trim()) throw new Error(`${name} is needed. See upi-autopay admin --help.`);
  return value.trim();
}

function wholeNumber(value: string | undefined, name: string): number {
  if (!/^[1-9]\d{0,14}$/.test(given(value, name))) throw new Error(`${name} must be a number.`);
  return Number(value);
}

function among<Word extends string>(words: readonly Word[], value: string, name: string): Word {
  const word = words.find((candidate) => candidate === value);
  if (!word) throw new Error(`${name} must be ${words.join(' or ')}.`);
  return word;
}

function listing(list: typeof listCases, values: Values): Job {
  const limit = wholeNumber(values.limit, '--limit');
  // JSON keeps merchants' text from being read by the terminal, and suits jq.
  return async ({ db }) => (await list(db, values.all, limit)).map((row) => JSON.stringify(row));
}

function deciding(business: string | undefined, values: Values, decision: Decision): Job {
  const typed = given(business, '<business>');
  const mobile = normaliseMobile(typed);
  const who = /^\d{10}$/.test(mobile) ? mobile : typed;
  const rail = among(RAILS, values.rail, '--rail');
  return async (context) => {
    const { id, name } = await decideBusiness(context, { who, rail }, decision);
    return [`${name} (${id}) is ${decision.status} on ${rail}.`];
  };
}

function settling(caseNumber: string | undefined, values: Values): Job {
  const id = wholeNumber(caseNumber, '<case>');
  const note = given(values.note, '--note');
  const result =
    values.result === undefined
      ? undefined
      : among(['succeeded', 'failed'], values.result, '--result');
  return async (context) => {
    await settleCase(context, id, { note, result });
    return [`Case ${id} is settled.`];
  };
}

function chooseJob([name, subject, account]: string[], values: Values): Job {
  switch (name) {
    case 'businesses':
      return listing(listBusinesses, values);
    case 'cases':
      return listing(listCases, values);
    case 'feedback':
      return listing(listFeedback, values);
    case 'link':
      return deciding(subject, values, { status: 'active', account: given(account, '<account>') });
    case 'activate':
      return deciding(subject, values, { status: 'active' });
    case 'reject': {
      const reason = given(values.reason, '--reason');
      return deciding(subject, values, { status: 'rejected', reason });
    }
    case 'settle':
      return settling(subject, values);
    default:
      throw new Error(`There is no job "${name}".\n\n${HELP}`);
  }
}

/** Checks the arguments, and only then has `perform` open what the job needs. */
export async function runJob(
  args: string[],
  perform: (job: Job) => Promise<string[]>,
): Promise<string[]> {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (values.help || positionals.length === 0) return [HELP];
  // A word too many means a forgotten option or quote.
  const extra = positionals[positionals[0] === 'link' ? 3 : 2];
  if (extra) throw new Error(`"${extra}" was not expected. See upi-autopay admin --help.`);
  return perform(chooseJob(positionals, values));
}

export async function admin(prepare: () => Launch, args: string[]): Promise<void> {
  const lines = await runJob(args, async (job) => {
    const launch = prepare();
    // On PostgreSQL a running server may hold the built-in sandbox's books, and no job needs them.
    const dataDir = launch.settings.databaseUrl ? undefined : launch.settings.dataDir;
    const settings = { ...launch.settings, dataDir };
    const { context, close } = await openParts((onClose) =>
      openContext({ ...launch, settings }, serverUrl(settings), onClose),
    );
    return job(context).finally(close);
  });
  for (const line of lines) console.log(line);
}
