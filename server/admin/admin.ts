import { parseArgs } from 'node:util';
import { RAILS } from '../../domain/vocabulary';
import { settleCase } from '../actions/settle-case';
import { type Launch, openContext } from '../startup/open-context';
import { openParts } from '../startup/parts';
import { serverUrl } from '../startup/settings';
import {
  deciding,
  suspending,
  transferring,
  unlockingBank,
  unlockingSignIn,
  unsuspending,
} from './business-jobs';
import { checkBooks } from './check-books';
import { holding, reconciling, resuming } from './hold-jobs';
import { given, type Job } from './job';
import { listBusinesses, listCases, listFeedback } from './listings';

const HELP = `Usage: upi-autopay admin <job>

  businesses [--all]                   Those that wait for approval on either rail
  link <business> <account> [--rail R] Link a provider account made by hand, and activate
  activate <business> [--rail R]       Approve without waiting for the provider's verdict
  reject <business> --reason TEXT [--rail R]
                                       Reject, which lets the owner correct the PAN and bank account
  suspend <business>                   Hold its collection, whatever the providers say
  unsuspend <business>                 Lift that hold
  unlock-bank <business>               Let the owner enter a new bank account, for both rails
  transfer <business> <mobile>         Give it to another number, and sign the old one out
  unlock-sign-in <mobile>              Clear that number's limits on codes and tries
  reconcile [--adyen-report FILE] [--adyen-accounting-report FILE]
            [--report-from TIME --report-to TIME] [--report-all-accounts]
                                       After a restore, book what the providers took meanwhile;
                                       the last three say what the reports were made for
  resume [--no-adyen-report]           Lift the hold on everyone, after a restore or a clock's jump
  hold --since TIME                    Start that hold, for a disk snapshot taken at TIME
  cases [--all]                        The open cases
  settle <case> --note TEXT [--result succeeded|failed]
                                       Close a case; --result also decides its unresolved debit
  check [--repair]                     Check that money is conserved and that totals equal their rows;
                                       --repair works the totals out again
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
  repair: { type: 'boolean', default: false },
  'adyen-report': { type: 'string' },
  'adyen-accounting-report': { type: 'string' },
  'report-from': { type: 'string' },
  'report-to': { type: 'string' },
  'report-all-accounts': { type: 'boolean', default: false },
  'no-adyen-report': { type: 'boolean', default: false },
  since: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
} as const;

/** How many words follow a job's name, where that is not one. */
const WORDS_TAKEN: Record<string, number> = {
  businesses: 0,
  cases: 0,
  feedback: 0,
  check: 0,
  reconcile: 0,
  resume: 0,
  hold: 0,
  link: 2,
  transfer: 2,
};

/** They read the simulated providers' books or clock. */
const JOBS_ON_SANDBOX = ['reconcile', 'hold'];

type Values = ReturnType<typeof parseArgs<{ options: typeof OPTIONS }>>['values'];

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

function chooseJob([name, subject, target]: string[], values: Values): Job {
  const rail = among(RAILS, values.rail, '--rail');
  switch (name) {
    case 'businesses':
      return listing(listBusinesses, values);
    case 'cases':
      return listing(listCases, values);
    case 'feedback':
      return listing(listFeedback, values);
    case 'link':
      return deciding(subject, rail, { status: 'active', account: given(target, '<account>') });
    case 'activate':
      return deciding(subject, rail, { status: 'active' });
    case 'reject': {
      const reason = given(values.reason, '--reason');
      return deciding(subject, rail, { status: 'rejected', reason });
    }
    case 'suspend':
      return suspending(subject);
    case 'unsuspend':
      return unsuspending(subject);
    case 'unlock-bank':
      return unlockingBank(subject);
    case 'transfer':
      return transferring(subject, target);
    case 'unlock-sign-in':
      return unlockingSignIn(subject);
    case 'check':
      return (context) => checkBooks(context, values);
    case 'reconcile':
      return reconciling(values);
    case 'resume':
      return resuming(values['no-adyen-report']);
    case 'hold':
      return holding(values.since);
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
  const extra = positionals[1 + (WORDS_TAKEN[positionals[0] ?? ''] ?? 1)];
  if (extra) throw new Error(`"${extra}" was not expected. See upi-autopay admin --help.`);
  return perform(chooseJob(positionals, values));
}

export async function admin(prepare: () => Launch, args: string[]): Promise<void> {
  const lines = await runJob(args, async (job) => {
    const launch = prepare();
    // On PostgreSQL a running server may hold the built-in sandbox's books, which few jobs need.
    const needsSandbox =
      !launch.settings.databaseUrl || args.some((word) => JOBS_ON_SANDBOX.includes(word));
    const dataDir = needsSandbox ? launch.settings.dataDir : undefined;
    const settings = { ...launch.settings, dataDir };
    const { context, close } = await openParts((onClose) =>
      openContext({ ...launch, settings }, serverUrl(settings), onClose),
    );
    return job(context).finally(close);
  });
  for (const line of lines) console.log(line);
}
