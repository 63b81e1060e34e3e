import * as z from 'zod/mini';
import type { Day } from '../../../domain/calendar';
import { decimalRupees } from '../../../domain/money';
import { ok, type Gateway } from '../gateway';
import { optionalText } from '../json';
import { plainName } from '../names';
import type { NoticeCall, Outcome, PayerMessage, SendMessage } from '../rail';
import { scrub } from '../redact';
import type { Msg91Settings } from '../settings';

/** Operators drop an SMS with a longer variable: some allow 40 characters, and some only this. */
const MAX_NAME_LENGTH = 30;

const Reply = z.object({ type: z.enum(['success', 'error']), message: optionalText });

export type SendNotice = (call: NoticeCall) => Promise<Outcome<null>>;

export interface Sms {
  sendCode(mobile: string, code: string): Promise<Outcome<null>>;
  /** Null without the notice templates. */
  sendNotice: SendNotice | null;
  sendMessage: SendMessage | null;
}

type Variables = Record<string, string>;

/** Five digits or more, however they are spaced, could be a number to call or to pay. */
const DIALLABLE = /\p{Nd}(?:[^\p{L}\p{Nd}]*\p{Nd}){4,}/gu;

/** Without dots, slashes and long numbers, no phone shows a name as a link. */
function unlinkedName(name: string): string {
  const plain = plainName(name.normalize('NFKC').replace(/[./]/g, ' '), MAX_NAME_LENGTH);
  return plainName(plain.replace(DIALLABLE, ' '), MAX_NAME_LENGTH) || 'Merchant';
}

const amountText = (paise: number): string => decimalRupees(paise, { grouped: true });
const dateText = (day: Day): string => day.split('-').reverse().join('-');

function noticeVariables(call: NoticeCall): Variables {
  return {
    business: unlinkedName(call.businessName),
    amount: amountText(call.amountPaise),
    date: dateText(call.billingDate),
    ref: call.mandate.mandateRef,
  };
}

/** A whole link would not fit in a variable, so only its token is one. */
function messageVariables(message: PayerMessage): Variables {
  return {
    business: unlinkedName(message.businessName),
    ...('amountPaise' in message && { amount: amountText(message.amountPaise) }),
    ...('retryDate' in message && { date: dateText(message.retryDate) }),
    token: message.linkToken,
  };
}

export function createSms(settings: Msg91Settings, gateway: Gateway): Sms {
  async function send(
    template: string,
    mobiles: string[],
    variables: Variables,
    sendBy?: Date,
  ): Promise<Outcome<null>> {
    const recipients = mobiles.map((mobile) => ({ mobiles: `91${mobile}`, ...variables }));
    const answer = await gateway.send(
      {
        method: 'POST',
        url: `${settings.url}/api/v5/flow`,
        headers: { authkey: settings.authKey, 'content-type': 'application/json' },
        // A shortened link would not be the one that is registered with the operators.
        body: JSON.stringify({ template_id: template, short_url: '0', recipients }),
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

  const { noticeTemplates, messageTemplates } = settings;
  return {
    async sendCode(mobile, code) {
      const sent = await send(settings.codeTemplate, [mobile], { code });
      return sent.kind === 'ok' ? sent : { ...sent, detail: scrub(sent.detail, [code]) };
    },
    sendNotice:
      noticeTemplates &&
      ((call) => {
        const { language, mobiles = [call.payer.mobile], sendBy } = call;
        return send(noticeTemplates[language], mobiles, noticeVariables(call), sendBy);
      }),
    sendMessage:
      messageTemplates &&
      ((message) => {
        const { kind, language, mobile, sendBy } = message;
        return send(messageTemplates[kind][language], [mobile], messageVariables(message), sendBy);
      }),
  };
}
