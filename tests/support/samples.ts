import { randomInt } from 'node:crypto';

/** A Monday at 08:00 in India, inside sending hours. `startTestServer` moves the clock here. */
export const START = '2040-01-02T08:00:00+05:30';

export const BUSINESS = {
  name: 'Sharma Electronics',
  category: 'electronics',
  pan: 'ABCPE1234F',
  bankIfsc: 'HDFC0001234',
  bankAccount: '50100234567891',
};

/** With an `email`, which Razorpay wants to differ for each business. */
export function enachDetails(mobile: string) {
  return {
    email: `owner${mobile}@example.com`,
    ownerName: 'Ramesh Sharma',
    businessType: 'proprietorship',
    address: { street: '12 MG Road', city: 'Jaipur', state: 'Rajasthan', postalCode: '302001' },
    bankAccount: BUSINESS.bankAccount,
    acceptTerms: true,
  };
}

let lastMobile = randomInt(7_000_000_000, 9_000_000_000);

export function newMobile() {
  lastMobile += 1;
  return String(lastMobile);
}
