import { createHash } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { isDeepStrictEqual } from 'node:util';
import { Random } from '../../bench/support/random';
import { createSandbox } from '../../sandbox/sandbox';
import { DAY_MS, HOUR_MS, indianDay, iso, startOfIndianDay } from '../../sandbox/time';
import { Scheduler } from './machinery/scheduler';
import { CALM } from './machinery/weather';
import { OurBooks } from './oracle/our-books';
import { ProviderBooks } from './oracle/provider-books';

/** Seeds start anywhere in these two years, which hold every kind of month's end. */
const FIRST_DAY = '2027-01-01';
const STORMY_DAYS = 60;
const TRACED = [
  'charges',
  'notices',
  'tokens',
  'linkPayments',
  'refunds',
  'chargebacks',
  'messages',
];

/** What every part of one seed's run shares. */
export class World {
  publicUrl = 'http://server.invalid';
  weather = CALM;
  news = new EventEmitter();
  ours = new OurBooks(this);
  theirs = new ProviderBooks(this);
  /** How often each path was taken. */
  paths = {};
  /** Of every row that either side wrote, and when. */
  trace = createHash('sha256');
  /** The first check that failed. */
  violation = null;
  /** Takes the sandbox's webhooks. */
  post;

  // These are about the step that is running.
  isRequestOverdue = false;
  isDatabaseTouched = false;
  mustChangeNothing = false;
  /** Gives the payment rows that a merchant's tap should have written. */
  asked = null;
  isRefundAsked = false;
  /** The debits whose terms a merchant's tap changed. */
  changed = [];

  constructor(seed, database, log) {
    this.database = database;
    this.log = log;
    this.random = new Random(Math.imul(seed, 0x9e3779b1));
    const startsAt = startOfIndianDay(FIRST_DAY) + this.random.between(0, 730) * DAY_MS;
    this.scheduler = new Scheduler(startsAt);
    this.calmAt = startsAt + STORMY_DAYS * DAY_MS;
    this.sandbox = createSandbox({
      publicUrl: this.publicUrl,
      realNow: () => this.scheduler.now,
      random: () => this.random.fraction(),
      deliver: (webhook) => this.post(webhook),
      onChange: (change) => {
        const [table, , row] = change;
        if (TRACED.includes(table)) this.record(`provider's ${table}`, row);
        this.theirs.follow(change);
      },
    });
  }

  record(source, row) {
    const line = `${iso(this.scheduler.now)} ${source} ${JSON.stringify(row)}`;
    this.trace.update(line);
    this.log?.(line);
  }

  hit(path) {
    this.paths[path] = (this.paths[path] ?? 0) + 1;
  }

  strikes(fault) {
    const strikes = this.random.chance(this.weather[fault]);
    if (strikes) this.hit(`fault: ${fault}`);
    return strikes;
  }

  /** It does not throw, because the server's code would catch that. */
  check(holds, check, detail) {
    if (!holds) this.violation ??= { check, detail, at: iso(this.scheduler.now) };
  }

  checkEqual(check, shown, expected) {
    if (isDeepStrictEqual(shown, expected)) return;
    this.check(false, check, `${JSON.stringify(shown)} should be ${JSON.stringify(expected)}`);
  }

  /** The wait until close to the moment at which the collector takes up that day's work. */
  nearOpening(day) {
    const { now } = this.scheduler;
    const opensAt = startOfIndianDay(day ?? indianDay(now + DAY_MS)) + 6 * HOUR_MS;
    return opensAt + this.random.between(-200, 600) - now;
  }

  /** Runs the task at some time of each day until faults stop. */
  daily(task) {
    for (let dayMs = DAY_MS; this.scheduler.now + dayMs < this.calmAt; dayMs += DAY_MS) {
      this.scheduler.after(dayMs + this.random.between(0, DAY_MS), task);
    }
  }

  viewOf({ id: businessId }) {
    const { database, publicUrl, scheduler } = this;
    return {
      db: database.db,
      businessId,
      publicUrl,
      now: new Date(scheduler.now),
      noticeLeadHours: 24,
    };
  }
}
