import { afterAll, expect, test } from 'vitest';
import { preview, rowsOf, society, xlsx } from '../support/sheets';
import { Cluster, passOn } from './cluster';

const cluster = new Cluster();
afterAll(() => cluster.close());

const ROWS = 2000;
const KILL_AT_CALL = 1000;

test(
  'a kill in the middle of 2,000 rows leaves exactly 2,000 mandates and one message each',
  { timeout: 600_000 },
  async () => {
    await cluster.start({ servers: 0, workers: 0 });
    await cluster.addServer([]);
    const merchant = await cluster.visitor().merchant();
    const batch = await preview(merchant, xlsx(society(ROWS)));
    await merchant.put(`/batches/${batch.id}`, { defaults: { totalDebits: 1 } });

    // The provider has taken this call, and the server never hears of it.
    let calls = 0;
    const death = new Promise((died) => {
      cluster.onProviderCall = async (_call, pass, server) => {
        const answer = await pass();
        if (++calls === KILL_AT_CALL) died(await cluster.stop(server, 'SIGKILL'));
        return answer;
      };
    });
    await merchant.post(`/batches/${batch.id}/start`);
    expect(await death).toBeNull();
    const count = async (table) =>
      (await cluster.db.selectFrom(table).select('id').execute()).length;
    expect(await count('mandates')).toBeLessThan(ROWS);

    cluster.onProviderCall = passOn;
    await cluster.addServer([]);
    await cluster.runMorning();

    const owner = cluster.through(0, merchant);
    await expect
      .poll(() => owner.get(`/batches/${batch.id}`), { timeout: 500_000, interval: 500 })
      .toMatchObject({ status: 'done' });
    expect((await rowsOf(owner, batch, 'failed')).map(({ problem }) => problem)).toEqual([]);
    expect(await owner.get(`/batches/${batch.id}`)).toMatchObject({
      counts: { done: ROWS },
      approvals: { waiting: ROWS },
    });
    expect([await count('customers'), await count('mandates'), await count('debits')]).toEqual([
      ROWS,
      ROWS,
      ROWS,
    ]);
    const textedNumbers = async () =>
      (await cluster.visitor().ledger()).messages.map(({ to }) => to);
    await expect
      .poll(async () => new Set(await textedNumbers()).size, { timeout: 300_000, interval: 1000 })
      .toBeGreaterThanOrEqual(ROWS);
    expect([await count('messages'), (await textedNumbers()).length]).toEqual([ROWS, ROWS]);
    expect(cluster.errors()).toEqual([]);
  },
);
