import { expect, test, vi } from 'vitest';
import { watchNetwork } from './network';

const Network = vi.hoisted(() => ({ addListener: vi.fn(), getStatus: vi.fn() }));
vi.mock('@capacitor/network', () => ({ Network }));

const announce = (connected) => Network.addListener.mock.lastCall[1]({ connected });

async function watch() {
  const states = [];
  await watchNetwork((connected) => states.push(connected));
  return states;
}

test('reports the first state and each change', async () => {
  Network.getStatus.mockResolvedValue({ connected: false });
  const states = await watch();
  announce(true);
  expect(states).toEqual([false, true]);
});

test('a late first state does not undo a change', async () => {
  Network.getStatus.mockImplementation(async () => {
    announce(true);
    return { connected: false };
  });
  expect(await watch()).toEqual([true]);
});
