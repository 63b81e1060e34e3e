import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { startCommand } from '../../support/command';
import { SandboxClient } from '../../support/sandbox-client';

/** Years with one calendar and no leap year after them, so that no test depends on its turn. */
const YEARS = [2041, 2058, 2069, 2086, 2097, 2109, 2126, 2137, 2154, 2165];

async function startServer() {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'upi-autopay-browser-'));
  const APP_DIR = resolve(process.env.APP_DIR ?? 'dist/app');
  const command = await startCommand(['serve'], { DATA_DIR, APP_DIR });
  return {
    client: new SandboxClient(new URL(command.url).origin),
    years: [...YEARS],
    async stop() {
      await command.stop();
      await rm(DATA_DIR, { recursive: true });
    },
  };
}

/** Starting takes seconds, so a worker's tests share a server until its clock has used up the years. */
export class Servers {
  #current: Awaited<ReturnType<typeof startServer>> | undefined;

  /** A server whose clock stands at 08:00 on 2 January of a year that no test has used. */
  async inNewYear() {
    if (this.#current?.years.length === 0) await this.stop();
    const { client, years } = (this.#current ??= await startServer());
    await client.behave({
      debits: 'succeed',
      refunds: 'succeed',
      failureReason: 'insufficient_funds',
      mandates: 'accept',
      bankDelayHours: 0,
    });
    await client.moveTo(`${years.shift()}-01-02`, '08:00', { outage: true });
    return client;
  }

  async stop() {
    await this.#current?.stop();
    this.#current = undefined;
  }
}
