import { afterAll, expect, test } from 'vitest';
import { activeMandates, day, days, expectEachCollectedOnce } from './books';
import { Cluster, passOn } from './cluster';

const cluster = new Cluster();
afterAll(() => cluster.close());

const DEBITS = 400;
const KILLS = 4;
const ACKNOWLEDGED_BEFORE_KILL = 40;

test('killing the server that takes webhooks loses no event that it acknowledged', async () => {
  await cluster.start({ workers: 2 });
  const merchant = await cluster.visitor().merchant({ enach: true });
  await activeMandates(cluster, merchant, DEBITS, { totalDebits: 1 });
  await cluster.runDays(days(1, 2));

  // Results are held back and then sent in a flood, so that only a webhook can settle a debit.
  await cluster.visitor().behave({ debits: 'hold' });
  await cluster.runDays([day(3)]);
  const { charges } = await cluster.visitor().ledger();
  const countStored = async () =>
    (await cluster.db.selectFrom('providerEvents').select('id').execute()).length;

  let cutOff = 0;
  for (let kill = 0; kill < KILLS; kill += 1) {
    const storedBefore = await countStored();
    let acknowledged = 0;
    let death: Promise<number | null> | undefined;
    const share = charges.filter((_, index) => index % KILLS === kill);
    const queued = Promise.all(
      share.map(({ paymentRef }) =>
        cluster.sandbox.sendEvent({ type: 'debit_succeeded', providerRef: paymentRef }),
      ),
    );

    // The kill follows an acknowledgement at once, which is when an unsaved event would be lost.
    cluster.onWebhook = async (_call, pass, server) => {
      await queued;
      const answer = await pass().catch((error) => {
        cutOff += 1;
        throw error;
      });
      if (answer.status === 200) acknowledged += 1;
      if (acknowledged === ACKNOWLEDGED_BEFORE_KILL) {
        death ??= cluster.stop(server, 'SIGKILL');
      }
      return answer;
    };
    await queued;
    await cluster.sandbox.settle();
    expect(await death).toBeNull();
    expect((await countStored()) - storedBefore).toBeGreaterThanOrEqual(acknowledged);

    cluster.onWebhook = passOn;
    await cluster.addServer();
    await cluster.rest();
  }

  expect(cutOff).toBeGreaterThan(0);
  await expectEachCollectedOnce(cluster, merchant, DEBITS);
  expect(cluster.errors()).toEqual([]);
});
