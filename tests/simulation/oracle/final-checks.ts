// What must hold once faults have stopped and nothing is left to happen.
import { DAY_MS, indianDay } from '../../../sandbox/time';
import { embeddedWatch } from '../../../server/actions/holds/watch';
import { measureBacklog } from '../../../server/collector/backlog';
import { ENDED, periodsIn } from './rulebook';
import { checkHome, checkTotals, sumOf } from './totals';

/** By then the last outage, slow bank and late webhook are over. */
const RECOVERY_MS = 12 * DAY_MS;

function checkDebit(world, debit, isRaised) {
  const { id, row, charges, mandate } = debit;
  const paid = charges.filter(({ status }) => status === 'succeeded');
  const isUndecided = row.status === 'processing' && isRaised('unresolved_debit', id);
  const isClosed = ['succeeded', 'failed', 'skipped', 'removed'].includes(row.status);
  world.check(
    isClosed || isUndecided,
    'every debit settles or is raised',
    `${id} is ${row.status}`,
  );
  const agrees = paid.length > 0 === (row.status === 'succeeded');
  world.check(agrees, 'a debit is paid exactly if the provider took it', id);

  // Only a bank that takes back its own word of failure can make money move unwanted.
  const surelyPaid = paid.filter(({ failedAt }) => !failedAt);
  world.check(surelyPaid.length <= (debit.isStopped ? 0 : 1), 'no debit is paid twice', id);
  const check = 'a contradiction is raised';
  if (paid.length > 1) world.check(isRaised('second_success', id), check, id);
  if (paid.length > 0 && debit.isStopped) {
    world.check(isRaised('success_on_skipped_debit', id), check, id);
  }
  if (paid.some((charge) => charge.isChargedBack))
    world.check(isRaised('chargeback', id), check, id);

  const wasUndisturbed =
    row.scheduled_date > indianDay(world.calmAt + RECOVERY_MS) &&
    Date.parse(mandate.row.approved_at) < world.calmAt &&
    !mandate.pausedOn;
  const wasMissed = row.status === 'failed' && row.failure_reason === 'missed';
  world.check(!(wasUndisturbed && wasMissed), 'without faults no debit is missed', id);
}

function checkMandate(world, { id, row, debits, terms }) {
  const hasEnded = ENDED.includes(row.status);
  const isWaiting = debits.some((debit) => debit.row.status === 'processing');
  const detail = `${id} is ${row.status}`;
  world.check(hasEnded || isWaiting || row.status === 'draft', 'every mandate ends', detail);
  const live = world.theirs.liveTokensOf(row.provider_mandate_ref);
  const isTidy = live.every((token) => !hasEnded && token.id === row.token);
  world.check(isTidy, 'only the token of a live mandate stays alive', id);
  if (terms.amountType === 'fixed' && row.provider_mandate_ref) {
    world.check(debits.length === periodsIn(terms), 'every instalment is in the books', id);
  }
  if (row.status === 'completed') {
    const isPaid = ({ period, row: debit }) =>
      period === periodsIn(terms) &&
      (debit.status === 'succeeded' || debit.skip_reason === 'paid_outside');
    world.check(debits.some(isPaid), "a completed mandate's last debit is paid", id);
  }
}

function checkCarryOver(world, successor, isRaised) {
  const old = world.ours.mandates.get(successor.terms.replacesMandateId);
  const check = 'dues carried over are collected once';
  world.check(!old.successor, check, `${old.id} has two approved successors`);
  old.successor = successor;
  world.hit('dues carried over');
  // A ceiling that was never approved has no dues: it is simply offered again.
  if (old.debits.length === 0) return;

  const unpaid = old.debits.filter(
    ({ id, wasSkipped, charges }) =>
      isRaised('success_after_carry_over', id) ||
      (!wasSkipped && charges.every(({ status }) => status === 'failed')),
  );
  const amounts = (debits) => sumOf(debits.map(({ row }) => ({ amountPaise: row.amount_paise })));
  world.check(amounts(successor.debits) <= amounts(unpaid), check, successor.id);
}

export async function checkAtRest(world) {
  const { ours, database } = world;
  const raised = new Set(
    ours.cases.map(({ kind, debit_id, subject }) => kind + (debit_id ?? subject)),
  );
  const isRaised = (kind, id) => raised.has(kind + id);

  const clock = { now: () => new Date(world.scheduler.now), sync: async () => {} };
  const { nextDueAt } = await measureBacklog({
    db: database.db,
    clock,
    watch: embeddedWatch(database.db),
  });
  world.check(nextDueAt === null, 'all work is done', `some is due at ${nextDueAt}`);
  for (const debit of ours.debits.values()) checkDebit(world, debit, isRaised);
  for (const mandate of ours.mandates.values()) {
    if (!mandate.row) continue;
    checkMandate(world, mandate);
    if (mandate.terms.replacesMandateId && mandate.row.approved_at) {
      checkCarryOver(world, mandate, isRaised);
    }
  }
  for (const [id, isApplied] of ours.events) {
    world.check(
      isApplied || isRaised('unmatched_event', id),
      'every event is applied or raised',
      id,
    );
  }
  for (const business of ours.businesses.values()) {
    world.check(business.status === 'active', 'the newest KYC verdict stands', business.id);
    await checkHome(world, business);
    await checkTotals(world, business);
  }
}
