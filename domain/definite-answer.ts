/**
 * Whether an answer settles a write. The server keeps such an answer under the idempotency key, and
 * the app drops the key. After any other, the work may or may not be done, so a repeat runs again.
 */
export function isDefinite({ status, code }: { status: number; code?: string }): boolean {
  if (code === 'request_in_progress' || status === 429) return false;
  return status < 500 || status === 502;
}
