import type { SandboxClient } from './sandbox-client';

/** Someone who holds a mandate's link. Each page comes with the `text` that a reader sees. */
export function payerOf(server: SandboxClient, mandate) {
  const path = new URL(mandate.authUrl).pathname;
  const withText = (answer) => ({
    ...answer,
    text: /<main.*<\/main>/s.exec(answer.body)![0].replace(/(<[^>]*>|\s)+/g, ' '),
  });
  const payer = {
    path,
    open: async (query = '') => withText(await server.call('GET', path + query)),
    async tapPay(raw = '', headers = {}) {
      const options = {
        raw,
        headers: { 'content-type': 'application/x-www-form-urlencoded', ...headers },
      };
      return withText(await server.call('POST', `${path}/pay`, undefined, options));
    },
    answer: (type: string) => server.event(type, mandate.providerMandateRef),
    pay: (raw = '') => payer.tapPay(raw).then(() => payer.answer('paid_by_link')),
    /** The provider's own entries, as "status rupees". */
    ledger: async (list: 'linkPayments' | 'refunds') =>
      (await server.ledger())[list]
        .filter(({ mandateRef }) => mandateRef === mandate.providerMandateRef)
        .map(({ status, amountPaise }) => `${status} ${amountPaise / 100}`),
  };
  return payer;
}
