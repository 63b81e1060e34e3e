// What must hold once faults have stopped and nothing is left to happen.
import { DAY_MS, indianDay } from '../../../sandbox/time';
import { embeddedWatch } from '../../../server/actions/holds/watch';
import { checkBooks } from '../../../server/admin/check-books';
import { measureBacklog } from '../../../server/collector/backlog';
import { listAttention } from '../../../server/db/reads/attention';
import { BY_PROVIDER, leftOf, overpaidOn, owedOn, standingEntries, sum } from './dues';
import { checkBusiness } from './figures';
import { checkWasReminded } from './messages';
import { ENDED, LEAST_DEBIT_PAISE, periodsIn } from './rulebook';

/** By then the last outage, slow bank and late webhook are over. */
const RECOVERY_MS = 12 * DAY_MS;

function checkDebit(world, debit, isRaised) {
  const { id, row, charges, mandate } = debit;
  const paid = charges.filter(({ status }) => status === 'succeeded');
  const isUndecided = row.status === 'processing' && isRaised('unresolved_debit', id);
  const isClosed = ['succeeded', 'failed', 'skipped', 'removed'].includes(row.status);
  // Its mandate can be kept from ending by another debit that is undecided.
  const isTooSmall = row.status === 'scheduled' && owedOn(debit) < LEAST_DEBIT_PAISE;
  world.check(
    isClosed || isUndecided || isTooSmall,
    'every debit settles or is raised',
    `${id} is ${row.status}`,
  );
  const isPaidUp = row.status === 'succeeded' || row.status === 'skipped';
  world.check(!isPaidUp || owedOn(debit) === 0, 'a closed debit owes nothing', id);
  const hasNoCause = row.status === 'succeeded' && standingEntries(debit, BY_PROVIDER).length === 0;
  world.check(!hasNoCause, 'a debit succeeds only if a provider took it', id);

  // Only a bank that takes back its own word of failure can make autopay take too much.
  const surelyPaid = paid.filter(({ failedAt }) => !failedAt);
  const refunded = debit.refunds.filter(({ theirs }) => theirs?.hasSucceeded);
  const excessPaise = sum(surelyPaid) - sum(refunded) - debit.amountPaise;
  // Razorpay refunds nothing under ₹1. `checkOverpaid` sees that the merchant is shown it.
  const cannotGoBack = mandate.row.rail === 'enach' && excessPaise < 100;
  world.check(excessPaise <= (cannotGoBack ? overpaidOn(debit) : 0), 'no debit is paid twice', id);
  for (const { kind, paymentId } of debit.entries) {
    world.check(kind !== 'chargeback' || isRaised(kind, paymentId), 'a chargeback is raised', id);
  }

  const wasUndisturbed =
    row.scheduled_date > indianDay(world.calmAt + RECOVERY_MS) &&
    Date.parse(mandate.row.approved_at) < world.calmAt &&
    !mandate.pausedOn;
  if (wasUndisturbed) checkWasReminded(world, debit);
  // One that was missed during the faults may have been moved to a date after them.
  const wasMissed = row.status === 'failed' && debit.lastMissedAt > world.calmAt;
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
    const instalments = debits.filter(({ isInstalment }) => isInstalment);
    world.check(instalments.length === periodsIn(terms), 'every instalment is in the books', id);
  }
}

function checkPayment(world, payment, isRaised) {
  const { status, amountPaise, chargedBackPaise, refunds, entries, debits, paymentRef } = payment;
  const kept = status === 'succeeded' ? amountPaise - chargedBackPaise : 0;
  const keptPaise = kept - sum(refunds.filter((refund) => refund.status === 'succeeded'));
  const isInDoubt = debits.some(
    (debit) =>
      isRaised('unresolved_refund', debit.id) &&
      debit.refunds.some(({ state }) => state === 'due' || state === 'accepted'),
  );
  const detail = `${paymentRef} of ${debits[0].id}: ${sum(entries)} should be ${keptPaise}`;
  world.check(sum(entries) === keptPaise || isInDoubt, "our rows equal the provider's", detail);
}

/** Whoever has paid too much is before the merchant, or before the operator if a refund is in doubt. */
async function checkOverpaid(world, business, isRaised) {
  const { items } = await listAttention(world.viewOf(business), { limit: 1000, cursor: null });
  const asked = items.filter(({ kind }) => kind === 'overpaid');
  for (const debit of world.ours.debits.values()) {
    if (debit.mandate.business !== business || overpaidOn(debit) === 0) continue;
    world.hit('overpaid at rest');
    const row = asked.find(({ debitId }) => debitId === debit.id);
    const isShown = row || isRaised('unresolved_refund', debit.id);
    world.check(isShown, 'nobody has paid too much unless the merchant is asked', debit.id);
    if (!row || isRaised('unresolved_refund', debit.id)) continue;
    const leastPaise = ({ source }) =>
      source === 'autopay' && row.mandate.rail === 'enach' ? 100 : 1;
    const canGoBack = standingEntries(debit, BY_PROVIDER).some(
      (entry) => Math.min(leftOf(entry), overpaidOn(debit)) >= leastPaise(entry),
    );
    const offers = [debit.id, row.action === 'refund', row.canDismiss];
    world.checkEqual('Refund is offered where it can work', offers, [
      debit.id,
      canGoBack,
      !canGoBack,
    ]);
  }
}

export async function checkAtRest(world) {
  const { ours, database } = world;
  const raised = new Set(
    ours.cases.flatMap(({ kind, debit_id, subject }) => [kind + debit_id, kind + subject]),
  );
  const isRaised = (kind, id) => raised.has(kind + id);

  const clock = { now: () => new Date(world.scheduler.now), sync: async () => {} };
  const context = {
    db: database.db,
    clock,
    watch: embeddedWatch(database.db),
    noticeLeadHours: 24,
  };
  const { nextDueAt } = await measureBacklog(context);
  world.check(nextDueAt === null, 'all work is done', `some is due at ${nextDueAt}`);
  for (const debit of ours.debits.values()) checkDebit(world, debit, isRaised);
  for (const mandate of ours.mandates.values()) if (mandate.row) checkMandate(world, mandate);
  for (const payment of world.theirs.payments.values()) checkPayment(world, payment, isRaised);
  for (const [id, isApplied] of ours.events) {
    world.check(
      isApplied || isRaised('unmatched_event', id),
      'every event is applied or raised',
      id,
    );
  }
  for (const business of ours.businesses.values()) {
    world.check(business.status === 'active', 'the newest KYC verdict stands', business.id);
    await checkBusiness(world, business);
    await checkOverpaid(world, business, isRaised);
  }
  await checkBooks(context, { repair: false }).catch(({ message }) =>
    world.check(false, 'admin check finds nothing', message),
  );
}
