import { groupBy } from '../../../domain/group-by';
import { Refusal } from '../../../domain/problems';
import { DAY_MS, indianDay, MINUTE_MS } from '../../../sandbox/time';
import { markPaidOutside } from '../../../server/actions/debits/mark-paid-outside';
import { restoreDebit } from '../../../server/actions/debits/restore-debit';
import { skipDebit } from '../../../server/actions/debits/skip-debit';
import { cancelMandate } from '../../../server/actions/mandates/cancel-mandate';
import { keepMandateDues } from '../../../server/actions/mandates/keep-dues';
import { writeOffMandate } from '../../../server/actions/mandates/write-off';
import { recordPayment } from '../../../server/actions/payments/record-payment';
import { refundPayment, undoPayment } from '../../../server/actions/payments/reverse-payment';
import {
  BY_MERCHANT,
  BY_PROVIDER,
  holdsDues,
  leftOf,
  oldestFirst,
  overpaidOn,
  owedOn,
  standingEntries,
  standingOf,
  sum,
} from '../oracle/dues';
import { ENDED, LEAST_DEBIT_PAISE, plusDays } from '../oracle/rulebook';

const undoing = (entry) => ({ ...entry, amountPaise: -leftOf(entry) });
/** Until a successor is approved, the dues that it stands for are still its predecessor's. */
const takesEntries = ({ row, standsForPaise }) => row?.approved_at || standsForPaise === 0;

/** Nobody owes it, and the same sale was sent again since. */
const wasTriedAgain = (mandate) => !holdsDues(mandate) && mandate.sale?.tries.at(-1) !== mandate;

/** What merchants enter in the books. Each tap tells the oracle which rows it should have written. */
export function createBookkeeping(world, servers) {
  const { random, scheduler, news } = world;
  const within = (ms) => random.between(0, ms);

  async function notWithBank(debits) {
    const attempts = world.database.db.selectFrom('attempts').select('debitId');
    const open = await attempts.where('state', 'not in', ['succeeded', 'failed']).execute();
    return debits.filter(({ id }) => open.every(({ debitId }) => debitId !== id));
  }

  const settle = (action, source) => (debit, delayMs) =>
    servers.run(async (context) => {
      const amountPaise = owedOn(debit);
      await action(context, debit.mandate.business.id, debit.id);
      world.asked = () => [{ debit, source, amountPaise }];
    }, delayMs);

  async function payableDebits(debit, choice) {
    const { mandates } = debit.mandate.customer;
    const mayBeOwed = (mandate) => holdsDues(mandate) || !ENDED.includes(mandate.row?.status);
    const chosen = choice === 'customer' ? mandates.filter(mayBeOwed) : [debit.mandate];
    const debits = chosen
      .filter((mandate) => takesEntries(mandate) && !wasTriedAgain(mandate))
      .flatMap((mandate) => mandate.debits);
    return notWithBank(debits.filter((one) => choice !== 'debit' || one === debit));
  }

  /** Part of the debit, all but a few paise, several debits' worth, everything, or too much. */
  function drawAmount(debit, payablePaise) {
    const owedPaise = owedOn(debit);
    const usual = [within(owedPaise), within(owedPaise), owedPaise - 50, within(3 * owedPaise)];
    return Math.max(1, random.chance(0.06) ? payablePaise + within(1) : random.pick(usual));
  }

  function pay(debit, delayMs) {
    const { business, customer } = debit.mandate;
    const choice = random.pick(['debit', 'debit', 'mandate', 'customer']);
    const paymentId = random.id();
    const record = (context, payment) =>
      recordPayment(context, business.id, customer.id, payment, paymentId);

    servers.run(async (context) => {
      const debits = await payableDebits(debit, choice);
      const amountPaise = drawAmount(debit, sum(debits, owedOn));
      const rows = oldestFirst(debits, amountPaise, 'paid_outside');
      const fits = sum(rows) === amountPaise;
      const payment = {
        amountPaise,
        method: 'cash',
        note: null,
        receivedOn: random.pick([null, plusDays(indianDay(scheduler.now), -within(40))]),
        mandateId: choice === 'mandate' ? debit.mandate.id : null,
        debitId: choice === 'debit' ? debit.id : null,
      };
      const check = 'a payment is taken exactly if it fits';
      await record(context, payment).catch((error) => {
        world.check(!(fits && error instanceof Refusal), check, `${debit.id}: ${error.code}`);
        throw error;
      });
      world.check(fits, check, `${amountPaise} on ${debit.id}`);
      world.asked = () => rows;
      // The phone lost the answer, and asks again.
      if (random.chance(0.1)) servers.run((again) => record(again, payment), within(MINUTE_MS));
    }, delayMs);
  }

  async function writeOffRows(mandate, scope) {
    const debits = scope && holdsDues(mandate) ? await notWithBank(mandate.debits) : [];
    const isCovered = (debit) => scope === 'all' || standingOf(world, debit) !== 'overdue';
    return () => oldestFirst(debits.filter(isCovered), Infinity, 'waived');
  }

  const writeOff = (mandate, delayMs) =>
    servers.run(async (context) => {
      const scope = random.pick(['future', 'all']);
      const rows = (await writeOffRows(mandate, scope))();
      await writeOffMandate(context, mandate.business.id, mandate.id, scope);
      world.asked = () => rows;
    }, delayMs);

  const cancel = (mandate, delayMs) =>
    servers.run(async (context) => {
      const scope = random.pick([null, null, 'future', 'all']);
      // Worked out afterwards, since the ending comes first and may find a date lost.
      const rows = await writeOffRows(mandate, scope);
      await cancelMandate(context, mandate.business.id, mandate.id, scope);
      world.asked = rows;
      mandate.isCancelled = true;
      const isCharging = mandate.debits.some(({ row }) => row.status === 'processing');
      if (isCharging) world.hit('Cancel while processing');
    }, delayMs);

  /** Cash that a later try at the sale allowed for is owed on that try once it is undone. */
  function expectUndone(rows) {
    const owing = [];
    for (const [mandate, cash] of groupBy(rows, ({ debit }) => debit.mandate)) {
      const { tries, owedOn: holder = tries.at(-1) } = mandate.sale;
      const { source, receivedOn: date } = cash[0];
      const isLater = tries.indexOf(holder) > tries.indexOf(mandate);
      if (source !== 'paid_outside' || !isLater || -sum(cash) < LEAST_DEBIT_PAISE) continue;
      holder.undone = { leftPaise: -sum(cash), date };
      owing.push(holder);
    }
    world.asked = () => {
      for (const { id, undone } of owing) {
        world.check(undone.leftPaise === 0, 'cash that is undone is owed again', id);
      }
      return rows;
    };
  }

  const undo = ({ paymentId, debit }, delayMs) =>
    servers.run(async (context) => {
      const debits = debit.mandate.customer.mandates.flatMap((mandate) => mandate.debits);
      const entries = debits.flatMap((one) => standingEntries(one, BY_MERCHANT));
      const rows = entries.filter((entry) => entry.paymentId === paymentId).map(undoing);
      await undoPayment(context, debit.mandate.business.id, paymentId);
      expectUndone(rows);
    }, delayMs);

  const restore = ({ debit }, delayMs) =>
    servers.run(async (context) => {
      const rows = standingEntries(debit, BY_MERCHANT).slice(-1).map(undoing);
      await restoreDebit(context, debit.mandate.business.id, debit.id);
      expectUndone(rows);
    }, delayMs);

  const refund = ({ debit }, delayMs) =>
    servers.run(async (context) => {
      const entry = standingEntries(debit, BY_PROVIDER).at(-1);
      if (entry) await refundPayment(context, debit.mandate.business.id, entry.paymentId);
      world.isRefundAsked = true;
    }, delayMs);

  const keepDues = (mandate, delayMs) =>
    servers.run(async (context) => {
      await keepMandateDues(context, mandate.business.id, mandate.id);
      mandate.keepsDues = true;
    }, delayMs);

  function thinkAgain(entry) {
    if (entry !== entry.debit.entries.at(-1) || !random.chance(0.2 / entry.parts)) return;
    const moments = [0, within(3 * DAY_MS), world.nearOpening(entry.debit.row.run_date)];
    random.pick([undo, undo, restore])(entry, random.pick(moments));
  }

  function chooseOnOverpaid({ debit }) {
    if (overpaidOn(debit) === 0) return;
    const entry = standingEntries(debit, BY_MERCHANT).at(-1);
    // Two phones may choose differently.
    if (random.chance(0.6)) refund({ debit }, random.pick([0, within(2 * DAY_MS)]));
    if (entry && random.chance(0.3)) undo(entry, random.pick([5, within(2 * DAY_MS)]));
  }

  for (const source of BY_MERCHANT) news.on(`row ${source}`, thinkAgain);
  for (const kind of [...BY_PROVIDER, 'undo']) news.on(`row ${kind}`, chooseOnOverpaid);
  // A cheque is taken on a try that came to nothing, and bounces once the sale is sent again.
  news.on('mandate failed', ({ debits }) => debits[0] && random.chance(0.5) && pay(debits[0], 0));
  news.on('mandate pending_authorisation', ({ sale }) => {
    const debits = sale.tries.slice(0, -1).flatMap((earlier) => earlier.debits);
    const [cheque] = debits.flatMap((debit) => standingEntries(debit, ['paid_outside']));
    if (cheque) random.pick([undo, restore])(cheque, random.pick([0, within(3 * DAY_MS)]));
  });
  news.on('case refund_failed', ({ debit_id }) => {
    if (debit_id) chooseOnOverpaid({ debit: world.ours.debits.get(debit_id) });
  });

  return {
    skip: settle(skipDebit, 'waived'),
    payOutside: settle(markPaidOutside, 'paid_outside'),
    pay,
    writeOff,
    cancel,
    keepDues,
  };
}
