import { expect, test } from 'vitest';
import { loadModule } from './library';
import { debitRequest } from './requests';

const { ObjectSerializer } = loadModule('typings/checkout/objectSerializer');

test.each([undefined, 'upi_intent'])(
  "a debit's body is what the library's serializer makes of it, for a token of type %s",
  (upiType) => {
    const request = debitRequest({
      mandate: { account: 'SHOP', mandateRef: 'M1', token: 'T1', details: { upiType } },
      attemptRef: 'D1A1',
      noticeRef: 'N1',
      noticeNo: 1,
      amountPaise: 2500_00,
      returnUrl: 'https://shop.example',
    });
    const serialized = ObjectSerializer.serialize(request, 'PaymentRequest');
    expect(JSON.stringify(request)).toBe(JSON.stringify(serialized));
  },
);
