import { build } from 'node-xlsx';
import type { Client } from './client';

type Cells = unknown[][];

export const xlsx = (data: Cells, options = {}, bookType: 'xlsx' | 'xls' = 'xlsx') =>
  build([{ name: 'Members', data, options }], { writeOptions: { bookType, compression: true } });

/** As a spreadsheet puts cells on the clipboard. */
export const pasted = (data: Cells) => data.map((cells) => cells.join('\t')).join('\n');

/** A header and `count` flats at ₹2,500, each with its own owner. */
export function society(count: number): Cells {
  const flats = Array.from({ length: count }, (_, index) => [
    `A-${101 + index}`,
    `Owner ${index + 1}`,
    9_800_000_001 + index,
    2500,
  ]);
  return [['Flat', 'Owner', 'Mobile', 'Maintenance'], ...flats];
}

export function upload(merchant: Client, file: string | Buffer, kind = 'mandates', key?: string) {
  return merchant.call('POST', `/batches/import?kind=${kind}`, undefined, {
    raw: typeof file === 'string' ? file : new Uint8Array(file),
    headers: { 'content-type': 'application/octet-stream' },
    key,
  });
}

export async function preview(merchant: Client, file: string | Buffer, kind = 'mandates') {
  const { status, body } = await upload(merchant, file, kind);
  if (status !== 200) throw new Error(`The import gave ${status}: ${JSON.stringify(body)}`);
  return body;
}

export const rowsOf = (merchant: Client, batch: { id: string }, status = '') =>
  merchant.list(`/batches/${batch.id}/rows?status=${status}`);

/** Starts a batch, and gives it once it is done. */
export async function runBatch(merchant: Client, { id }: { id: string }) {
  let batch = await merchant.post(`/batches/${id}/start`);
  while (batch.status !== 'done') {
    await new Promise((resolve) => setTimeout(resolve, 100));
    batch = await merchant.get(`/batches/${id}`);
  }
  return batch;
}
