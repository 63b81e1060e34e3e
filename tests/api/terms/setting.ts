import { expect } from 'vitest';
import { BOOKKEEPING, dumpDatabase } from '../../support/dump';
import { inIndia } from '../collection/setting';
import { booksForFile } from '../dues/setting';

/** The books' setting, with the steps of a merchant who changes terms. */
export function termsForFile() {
  const at = booksForFile();
  // The clock runs on, so other mandates' debits may fall due meanwhile.
  const rowsOf = async (mandateId: string) =>
    (await dumpDatabase(at.server.context.db, BOOKKEEPING))
      .split('\n')
      .filter((row) => row.includes(mandateId));
  const path = (mandate, step: string) => `/mandates/${mandate.id}/${step}`;
  const queryOf = (fields) => new URLSearchParams(fields).toString();

  /** The error, once it is known that the preview foretold it and that nothing changed. */
  async function refusedWrite(
    mandateId: string,
    method: string,
    url: string,
    preview: string,
    fields,
  ) {
    await at.server.now();
    const before = await rowsOf(mandateId);
    expect(before).not.toEqual([]);
    const { refusal } = await at.shop.get(`${preview}?${queryOf(fields)}`);
    const { status, body } = await at.shop.call(method, url, fields);
    expect(refusal).toMatchObject({ code: body.code });
    expect(body).toMatchObject(refusal);
    expect(await rowsOf(mandateId)).toEqual(before);
    return { status, ...body };
  }

  return Object.assign(at, {
    /** ₹2,500 a week × 3 from day 3, with room up to ₹4,000. It is valid until day 32. */
    roomy: (terms = {}) =>
      at.shop.activeMandate({ frequency: 'weekly', maxAmountPaise: 4000_00, ...terms }),
    /** Up to ₹2,500 a week × 2 from today. It is valid until day 28. */
    variable: (terms = {}) =>
      at.shop.activeMandate({
        amountType: 'variable_max',
        frequency: 'weekly',
        startDate: at.today,
        totalDebits: 2,
        ...terms,
      }),
    act: (mandate, step: string, body?) => at.shop.post(path(mandate, step), body),
    bill: (mandate, rupees: number, label?: string, date?: string) =>
      at.shop.post(path(mandate, 'collect'), { amountPaise: rupees * 100, label, date }),
    preview: (mandate, step: string, fields = {}) =>
      at.shop.get(`${path(mandate, step)}/preview?${queryOf(fields)}`),
    refused: (mandate, step: string, fields) =>
      refusedWrite(
        mandate.id,
        'POST',
        path(mandate, step),
        `${path(mandate, step)}/preview`,
        fields,
      ),
    refusedEdit: ({ id, mandateId }, fields) =>
      refusedWrite(mandateId, 'PUT', `/debits/${id}`, `/debits/${id}/change/preview`, fields),
    /** What the provider took, in order, as [day, paise]. */
    ledger: async (mandate) =>
      (await at.charges(mandate))
        .filter(({ status }) => status === 'succeeded')
        .map(({ at: time, amountPaise }) => [inIndia(time).slice(0, 10), amountPaise]),
    /** Oldest first. */
    changes: async (mandate) =>
      (await at.shop.list(path(mandate, 'timeline'))).filter(({ change }) => change).reverse(),
  });
}
