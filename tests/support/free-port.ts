import { listen } from '../../server/startup/listener';

/** For a process whose address others must know before it starts. Otherwise use PORT=0. */
export async function freePort() {
  const listener = await listen({ host: '127.0.0.1', port: 0 }, 'a free port');
  await listener.close(0);
  return Number(new URL(listener.url).port);
}
