import { afterAll } from 'vitest';
import { startTestServer } from './server';

/** One server for a whole test file: `const server = await serverForFile()` at its top. */
export async function serverForFile(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  afterAll(() => server.close());
  return server;
}
