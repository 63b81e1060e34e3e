import { MINUTE_MS, type Period } from '../../../domain/calendar';
import type { StatementTotals } from '../../../domain/schemas/statement';
import { request } from '../api/request';
import { type Loaded, useRecord } from '../cache/use-record';
import { currentLanguage } from '../language/language';

export type StatementFormat = 'xlsx' | 'csv';

export function useStatementTotals(period: Period): Loaded<StatementTotals> {
  return useRecord(`/statement?${new URLSearchParams(period)}`);
}

export async function readStatement(
  period: Period,
  format: StatementFormat,
): Promise<{ name: string; blob: Blob }> {
  const blob = await request<Blob>(`/statement.${format}`, {
    query: { ...period, lang: currentLanguage() },
    as: 'blob',
    timeoutMs: 2 * MINUTE_MS,
  });
  return { name: `statement-${period.from}-to-${period.to}.${format}`, blob };
}
