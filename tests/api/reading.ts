import { parse } from 'csv-parse/sync';
import { parse as parseWorkbook } from 'node-xlsx';

/** Moves to the mandate's next debit, which fails for `failureReason` if one is given. */
export async function runNextDebit(server, merchant, mandate, failureReason?: string) {
  const { nextDebitDate } = await merchant.mandate(mandate.id);
  if (failureReason) await server.behave({ debits: 'fail', failureReason });
  await server.moveTo(nextDebitDate, '23:30');
  await server.behave({ debits: 'succeed' });
}

/** Every page's items, `limit` at a time. */
export async function pagesOf(merchant, path: string, limit: number) {
  const pages = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await merchant.get(
      `${path}${path.includes('?') ? '&' : '?'}limit=${limit}&cursor=${cursor}`,
    );
    pages.push(page.items);
    cursor = page.nextCursor;
  }
  return pages;
}

export const idsOf = (records) => records.map(({ id }) => id);

/** One object a row, keyed by heading. */
export async function statementOf(merchant, from: string, to: string) {
  const text = await merchant.get(`/statement.csv?from=${from}&to=${to}`);
  return parse<Record<string, string>>(text, { columns: true });
}

export async function download(merchant, path: string) {
  const headers = { authorization: `Bearer ${merchant.token}` };
  return Buffer.from(await (await fetch(merchant.url + path, { headers })).arrayBuffer());
}

/** Each sheet's rows by its name, as another library reads them. A date is its serial number. */
export async function workbookOf(merchant, query: string) {
  const sheets = parseWorkbook(await download(merchant, `/statement.xlsx?${query}`), {
    defval: null,
  });
  return Object.fromEntries(sheets.map(({ name, data }) => [name, data]));
}

export const COLLECTED = 'Collected in period (₹)';
export const FAILED = 'Failed (₹)';

export const columnPaise = (rows, heading: string) =>
  rows.reduce((sum, row) => sum + Number(row[heading].replace('.', '')), 0);
