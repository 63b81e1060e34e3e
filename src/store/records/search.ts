import { normaliseMobile } from '../../../domain/normalise';

/** The digits of a text that is a phone number or part of one, or else null. */
export function digitsOf(typed: string): string | null {
  const digits = normaliseMobile(typed).replace(/^\+91/, '');
  return /^\d+$/.test(digits) ? digits : null;
}

export function firstOfEach<Row extends { id: string }>(rows: Row[]): Row[] {
  const byId = new Map<string, Row>();
  for (const row of rows) if (!byId.has(row.id)) byId.set(row.id, row);
  return [...byId.values()];
}
