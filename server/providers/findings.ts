// What `doctor` learns from calls that move no money. They bypass the gateway, since the status that
// it folds away is what tells a wrong key from a wrong address.
import { parseJson } from './json';
import { scrub } from './redact';
import type { HttpRequest, Transport } from './transport';

export interface Finding {
  subject: string;
  /** `note` is something that works, but may not be what the operator meant. */
  level: 'ok' | 'note' | 'wrong';
  text: string;
}

export type Verdict = Omit<Finding, 'subject'>;

export interface Probe {
  subject: string;
  /** The settings to name when the key is rejected, or when nothing answers. */
  keySetting: string;
  urlSetting: string;
  request: HttpRequest;
  /** Judges an answer in JSON that did not reject the key. */
  judge(json: unknown, status: number): Verdict;
}

export const fine = (text: string): Verdict => ({ level: 'ok', text });
export const wrong = (text: string): Verdict => ({ level: 'wrong', text });

async function verdictOf(probe: Probe, transport: Transport): Promise<Verdict> {
  const answer = await transport(probe.request);
  if (answer.kind !== 'answered') {
    return wrong(`Nothing answers at ${probe.urlSetting}: ${scrub(answer.detail)}`);
  }
  const { status, body } = answer;
  if (status === 401) return wrong(`${probe.keySetting} was rejected.`);
  const json = parseJson(body);
  if (status === 429 || status >= 500) return wrong(`It answered HTTP ${status}. Try again later.`);
  if (json === undefined) return wrong(`${probe.urlSetting} is not this API (HTTP ${status}).`);
  return probe.judge(json, status);
}

export async function runProbe(probe: Probe, transport: Transport): Promise<Finding> {
  return { subject: probe.subject, ...(await verdictOf(probe, transport)) };
}
