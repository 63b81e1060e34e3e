import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../sandbox/time';

export const TIMEOUT_MS = 30 * SECOND_MS;
/** Later than the caller's timeout, but within its lease. */
export const SLOWEST_REQUEST_MS = 50 * SECOND_MS;
const REPLY_MS = 400;
/** All hours open and close on one. */
const HALF_HOUR_MS = 30 * MINUTE_MS;

const NEVER_SENT = { kind: 'never_sent', detail: 'Connection refused' };
const TIMED_OUT = { kind: 'unknown', detail: 'No answer' };
const answerWith = (status, headers = {}) => ({ kind: 'answered', status, headers, body: '' });

/** The way from the servers to the sandbox. A request that has left arrives even if its sender dies. */
export function createNetwork(world, banks) {
  const { random, scheduler, sandbox } = world;
  const downUntil = { adyen: 0, razorpay: 0, msg91: 0 };

  world.daily(() => {
    if (!world.strikes('providerOutage')) return;
    const lengthMs = random.pick([10 * MINUTE_MS, 5 * HOUR_MS, 1.5 * DAY_MS]);
    downUntil[random.pick(Object.keys(downUntil))] = scheduler.now + lengthMs;
  });

  function travelMs() {
    // No sender can help a request that the network holds until its hours have closed.
    const hasRoom = HALF_HOUR_MS - (scheduler.now % HALF_HOUR_MS) > SLOWEST_REQUEST_MS;
    return hasRoom && world.strikes('slowRequest')
      ? random.between(SECOND_MS, SLOWEST_REQUEST_MS)
      : random.between(10, 150);
  }

  async function after(delayMs, result) {
    await scheduler.sleep(delayMs);
    return result;
  }

  return async function transport(request) {
    const provider = new URL(request.url).pathname.split('/')[1];
    if (scheduler.now < downUntil[provider] || world.strikes('neverSent')) {
      return after(20, NEVER_SENT);
    }
    if (world.strikes('tooManyRequests')) return after(50, answerWith(429, { 'retry-after': '5' }));
    if (world.strikes('lostRequest')) return after(TIMEOUT_MS, TIMED_OUT);
    const breaks = world.strikes('serverError');
    const hint = { 'transient-error': String(random.chance(0.7)) };
    if (breaks && random.chance(0.5)) return after(100, answerWith(503, hint));

    let answer;
    const thereMs = travelMs();
    scheduler.after(thereMs, async () => {
      sandbox.setBehaviour(banks.behaviourFor(request));
      world.isRequestOverdue = thereMs > TIMEOUT_MS - REPLY_MS;
      answer = await sandbox.handle(request);
    });
    const roundTripMs = thereMs + random.between(10, REPLY_MS);
    if (roundTripMs > TIMEOUT_MS || world.strikes('lostReply')) return after(TIMEOUT_MS, TIMED_OUT);
    await scheduler.sleep(roundTripMs);
    return breaks ? answerWith(500, hint) : { kind: 'answered', ...answer };
  };
}
