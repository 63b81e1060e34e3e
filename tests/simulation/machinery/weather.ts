/** The most that each fault's chance can be: per call, webhook, claim, statement or day. */
const WORST = {
  neverSent: 0.04,
  lostRequest: 0.03,
  slowRequest: 0.02,
  lostReply: 0.04,
  tooManyRequests: 0.01,
  serverError: 0.03,
  refusal: 0.04,
  lateWebhook: 0.15,
  doubledWebhook: 0.15,
  withheldToken: 0.5,
  crash: 0.08,
  stall: 0.05,
  databaseError: 0.002,
  providerOutage: 0.04,
  serverOutage: 0.03,
  workerOutage: 0.03,
  failedDebit: 0.2,
  slowBank: 0.05,
  reversal: 0.2,
  chargeback: 0.01,
  failedRefund: 0.3,
  suspension: 0.01,
};

export const CALM = Object.fromEntries(Object.keys(WORST).map((fault) => [fault, 0]));

/** Each seed leaves some faults out, since one fault often hides what another would reach. */
export function drawWeather(random) {
  return Object.fromEntries(
    Object.entries(WORST).map(([fault, worst]) => [fault, worst * random.pick([0, 0.2, 0.4, 1])]),
  );
}
