import { useQuery } from '@tanstack/react-query';
import type * as z from 'zod/mini';
import type { ImportKind, RowStatus } from '../../../domain/batch-words';
import { dayOf, MINUTE_MS } from '../../../domain/calendar';
import type { Batch, BatchRow, BulkRequest, firstCells } from '../../../domain/schemas/batches';
import { MAX_FILE_BYTES } from '../../../domain/sheets/sheet';
import { ApiError } from '../api/errors';
import { request } from '../api/request';
import { write } from '../api/write';
import { keepRecord, queryClient, recordKey } from '../cache/query-client';
import { type List, useList } from '../cache/use-list';
import { type LoadedRecord, useRecord } from '../cache/use-record';
import type { Chosen } from '../selection';

const PROGRESS_POLL_MS = 1000;
/** Ten megabytes on a slow line, or ten thousand rows to work out. */
const PATIENCE_MS = 3 * MINUTE_MS;
const RECENT_BATCHES = 5;

const pathOf = (id: string): string => `/batches/${id}`;
const keep = (batch: Batch): Batch => keepRecord(pathOf(batch.id), batch);

export function useBatch(id: string): LoadedRecord<Batch> {
  return useRecord<Batch>(pathOf(id), {
    pollMs: (batch) => batch?.status === 'running' && PROGRESS_POLL_MS,
  });
}

export function hasStarted(id: string): boolean {
  const batch = queryClient.getQueryData<Batch>(recordKey(pathOf(id)));
  return batch !== undefined && batch.status !== 'preview';
}

export function useRecentBatches(): List<Batch> {
  return useList('/batches', { query: { limit: RECENT_BATCHES } });
}

export function useBatchRows(id: string, status: RowStatus): List<BatchRow> {
  return useList(`${pathOf(id)}/rows`, { query: { status } });
}

/** Under a key that is never saved on the phone, since it has the columns that are not used. */
export function useFirstCells({ id, sheet }: Batch): string[][] {
  const { data } = useQuery({
    queryKey: ['cells', id, sheet],
    queryFn: () => request<z.output<typeof firstCells>>(`${pathOf(id)}/cells`),
    gcTime: 0,
  });
  return data?.rows.map(({ cells }) => cells) ?? [];
}

export async function importSheet(kind: ImportKind, body: Blob): Promise<Batch> {
  if (body.size > MAX_FILE_BYTES) throw new ApiError(413, { code: 'file_too_large', message: '' });
  return keep(await write(`/batches/import?kind=${kind}`, { body, timeoutMs: PATIENCE_MS }));
}

export type BulkFields = Omit<Partial<BulkRequest>, keyof Chosen> & Pick<BulkRequest, 'action'>;

export async function previewAction(body: BulkFields & Chosen): Promise<Batch> {
  return keep(await write('/batches', { body, timeoutMs: PATIENCE_MS }));
}

/** With `line`, a change to that row alone. The server checks it by the forms' rules. */
export async function changePreview(id: string, body: object, line?: number): Promise<Batch> {
  const path = line ? `${pathOf(id)}/rows/${line}` : pathOf(id);
  return keep(await write(path, { method: 'PUT', body, timeoutMs: PATIENCE_MS }));
}

/** Send again answers a new preview. */
export async function actOnBatch(id: string, action: 'start' | 'send-again'): Promise<Batch> {
  return keep(await write(`${pathOf(id)}/${action}`, { timeoutMs: PATIENCE_MS }));
}

interface NamedFile {
  name: string;
  blob: Blob;
}

export async function readResult({ id, kind, createdAt }: Batch): Promise<NamedFile> {
  const options = { as: 'blob', timeoutMs: PATIENCE_MS } as const;
  const blob = await request<Blob>(`${pathOf(id)}/result.csv`, options);
  return { name: `${kind}-${dayOf(new Date(createdAt))}.csv`, blob };
}

export async function readSample(kind: ImportKind): Promise<NamedFile> {
  const blob = await request<Blob>('/batches/sample.xlsx', { query: { kind }, as: 'blob' });
  return { name: `sample-${kind}.xlsx`, blob };
}
