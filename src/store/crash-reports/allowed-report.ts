// No pattern finds a person's name, so nothing is scrubbed: a report is built anew from the few
// fields that cannot hold what a merchant typed.
import type { ErrorEvent, StackFrame } from '@sentry/react';

const ERROR_TYPE = /^[A-Za-z]{0,40}(Error|Exception)$/;
const SCRIPT_NAME = /^[\w.-]+\.js$/;

/**
 * Keeps positions in the app's own scripts. Any other frame may be the page's address or a line of
 * the message, and a function can take its name from data.
 */
function allowedFrames(frames: StackFrame[], assetsAddress: string): StackFrame[] {
  return frames.flatMap(({ filename, lineno, colno }) => {
    const script = filename?.startsWith(assetsAddress) ? filename.slice(assetsAddress.length) : '';
    if (!SCRIPT_NAME.test(script)) return [];
    return { filename: `app:///assets/${script}`, lineno, colno, in_app: true };
  });
}

export function allowedReport(event: ErrorEvent, assetsAddress: string): ErrorEvent {
  const businessId = event.tags?.businessId;
  const values = event.exception?.values?.map(({ type = '', stacktrace }) => ({
    type: ERROR_TYPE.test(type) ? type : 'Error',
    stacktrace: { frames: allowedFrames(stacktrace?.frames ?? [], assetsAddress) },
  }));
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: 'javascript',
    level: 'error',
    release: event.release,
    tags: businessId ? { businessId } : {},
    exception: { values },
  };
}
