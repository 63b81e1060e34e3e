import { DAY_MS } from '../../../sandbox/time';
import { settleCase } from '../../../server/actions/settle-case';

/** Settles most undecided debits by the provider's own records, and leaves the rest raised. */
export function startOperator(world, servers) {
  const { random, ours } = world;

  world.news.on('case unresolved_refund', ({ id, subject }) => {
    const settle = async (context) => {
      const result = ours.refunds.get(subject).theirs?.status ?? 'failed';
      if (result === 'pending') return;
      await settleCase(context, id, { note: "From the provider's records", result });
    };
    servers.run(settle, random.between(0, 4 * DAY_MS));
  });

  world.news.on('case unresolved_debit', ({ id, subject, debit_id }) => {
    if (random.chance(0.2)) return;
    const settle = async (context) => {
      const charge = ours.debits.get(debit_id).charges.find((one) => one.reference === subject);
      if (charge?.status === 'pending') return;
      const attempts = world.database.db.selectFrom('attempts').select('state');
      const { state } = await attempts.where('id', '=', subject).executeTakeFirstOrThrow();
      const isDecided = state === 'succeeded' || state === 'failed';
      const result = isDecided ? undefined : (charge?.status ?? 'failed');
      await settleCase(context, id, { note: "From the provider's records", result });
      if (result) world.hit(`operator settles: ${result}`);
    };
    servers.run(settle, random.between(0, 2 * DAY_MS));
  });
}
