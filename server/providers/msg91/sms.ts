import * as z from 'zod/mini';
import { decimalRupees } from '../../../domain/money';
import { ok, type Gateway } from '../gateway';
import { optionalText } from '../json';
import { plainName } from '../names';
import type { NoticeCall, Outcome } from '../rail';
import { scrub } from '../redact';
import type { Msg91Settings } from '../settings';

/** Operators drop an SMS with a longer template variable. */
const MAX_VARIABLE_LENGTH = 30;

const Reply = z.object({ type: z.enum(['success', 'error']), message: optionalText });

export type SendNotice = (call: NoticeCall) => Promise<Outcome<null>>;

export interface Sms {
  sendCode(mobile: string, code: string): Promise<Outcome<null>>;
  /** Null without the notice templates. */
  sendNotice: SendNotice | null;
}

function noticeVariables(call: NoticeCall): Record<string, string> {
  // Without dots and slashes, no phone shows a name as a link.
  const unlinked = call.businessName.normalize('NFKC').replace(/[./]/g, ' ');
  return {
    business: plainName(unlinked, MAX_VARIABLE_LENGTH) || 'Merchant',
    amount: decimalRupees(call.amountPaise, { grouped: true }),
    date: call.billingDate.split('-').reverse().join('-'),
    ref: call.mandate.mandateRef,
  };
}

export function createSms(settings: Msg91Settings, gateway: Gateway): Sms {
  async function send(
    template: string,
    mobile: string,
    variables: Record<string, string>,
    sendBy?: Date,
  ): Promise<Outcome<null>> {
    const answer = await gateway.send(
      {
        method: 'POST',
        url: `${settings.url}/api/v5/flow/`,
        headers: { authkey: settings.authKey, 'content-type': 'application/json' },
        body: JSON.stringify({ flow_id: template, mobiles: `91${mobile}`, ...variables }),
      },
      sendBy,
    );
    if (answer.kind !== 'answered') return answer;

    // MSG91 reports errors, a wrong key among them, under HTTP 200 as well.
    const reply = Reply.safeParse(answer.json).data;
    if (reply?.type === 'success' && answer.accepted) return ok(null);
    if (reply?.type !== 'error') return gateway.unreadable();
    const message = reply.message ?? 'MSG91 gave no reason';
    const isOurKey = /authenticat|auth ?key|whitelist/i.test(message);
    return isOurKey ? gateway.keysRejected(message) : gateway.setback('refused', message);
  }

  const templates = settings.noticeTemplates;
  return {
    async sendCode(mobile, code) {
      const sent = await send(settings.codeTemplate, mobile, { code });
      return sent.kind === 'ok' ? sent : { ...sent, detail: scrub(sent.detail, [code]) };
    },
    sendNotice:
      templates &&
      ((call) =>
        send(templates[call.language], call.payer.mobile, noticeVariables(call), call.sendBy)),
  };
}
