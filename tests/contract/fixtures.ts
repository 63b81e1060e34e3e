import { addDays, DAY_MS, dayOf, HOUR_MS, later } from '../../domain/calendar';

let lastId = 0;
export const newId = () => String((lastId += 1)).padStart(20, 'a');

export const PAYER = { name: 'Asha Verma', mobile: '9876501234', email: 'asha@example.com' };

export function merchant(changes = {}) {
  return {
    businessId: newId(),
    name: 'Sharma Electronics',
    category: 'electronics',
    mobile: '9812345670',
    pan: 'ABCPE1234F',
    bankIfsc: 'HDFC0001234',
    bankAccount: '50100123456789',
    enach: {
      email: 'shop@example.com',
      ownerName: 'Ravi Sharma',
      businessType: 'proprietorship',
      address: { street: '12 MG Road', city: 'Pune', state: 'Maharashtra', postalCode: '411001' },
      ip: '127.0.0.1',
    },
    ...changes,
  };
}

export function progress() {
  const kept = {
    saved: {},
    async save(details) {
      kept.saved = details;
    },
  };
  return kept;
}

export function proposal(account, now, changes = {}) {
  return {
    mandateId: newId(),
    account,
    businessName: 'Sharma Electronics',
    payer: PAYER,
    maxAmountPaise: 2_500_00,
    validUntil: addDays(dayOf(now), 365),
    approveBy: later(now, DAY_MS),
    requestId: newId(),
    returnUrl: 'https://pay.example.com/a/done',
    ...changes,
  };
}

/** Serves as the notice's call and, with a `noticeRef`, as the charge's. */
export function debitCall(mandate, now, { debitId = newId(), noticeNo = 1, ...changes } = {}) {
  return {
    mandate,
    payer: PAYER,
    debitId,
    attemptRef: `D${debitId}N${noticeNo}`,
    noticeNo,
    amountPaise: 2_500_00,
    sendBy: later(now, HOUR_MS),
    billingDate: addDays(dayOf(now), 2),
    businessName: 'Sharma Electronics',
    language: 'en',
    earlierNoticeRef: null,
    returnUrl: 'https://pay.example.com/a/done',
    ...changes,
  };
}
