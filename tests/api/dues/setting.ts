import { settingForFile } from '../collection/setting';

/** The collection tests' setting, with the steps of a merchant who keeps books. */
export function booksForFile() {
  const at = settingForFile();
  const paymentsPath = ({ customerId }) => `/customers/${customerId}/payments`;
  return Object.assign(at, {
    pay: (mandate, rupees: number, more = {}) =>
      at.shop.post(paymentsPath(mandate), { amountPaise: rupees * 100, method: 'cash', ...more }),
    payments: (mandate) => at.shop.list(paymentsPath(mandate)),
    /** Newest first, as "kind rupees". */
    entries: async (mandate) =>
      (await at.shop.list(paymentsPath(mandate))).map(
        ({ kind, amountPaise }) => `${kind} ${amountPaise / 100}`,
      ),
    /** The customer's balance in rupees, without the figures that are nil. */
    balance: async ({ customerId }) => {
      const { balance } = await at.shop.get(`/customers/${customerId}`);
      const figures = Object.entries<number>(balance).filter(([, paise]) => paise !== 0);
      return Object.fromEntries(figures.map(([name, paise]) => [name.slice(0, -5), paise / 100]));
    },
    /** The rupees that the provider took, in order. */
    taken: async (mandate) =>
      (await at.charges(mandate))
        .filter(({ status }) => status === 'succeeded')
        .map(({ amountPaise }) => amountPaise / 100),
    noticed: async (mandate) =>
      (await at.notices(mandate)).map(({ amountPaise }) => amountPaise / 100),
    home: (day = at.today) => at.shop.get(`/dashboard?month=${day.slice(0, 7)}`),
    revoke: (mandate) => at.server.event('revoked', mandate.providerMandateRef),
  });
}
