import { z } from 'zod';
import {
  type Answer,
  type Call,
  enforce,
  type Provider,
  readBody,
  Refusal,
  reply,
} from './protocol';
import { CREDENTIALS } from './settings';
import type { World } from './world';

const NOTICE_TEMPLATES: string[] = [
  CREDENTIALS.MSG91_NOTICE_TEMPLATE_EN,
  CREDENTIALS.MSG91_NOTICE_TEMPLATE_HI,
];

/** MSG91 takes the template under either name, and one recipient inline or several in a list. */
function flowOf<Recipient>(recipient: z.ZodType<Recipient>): z.ZodType<Recipient[]> {
  return z
    .looseObject({ recipients: z.array(z.unknown()).min(1).optional() })
    .transform((flow): unknown[] => flow.recipients ?? [flow])
    .pipe(z.array(recipient));
}

const template = z
  .object({ flow_id: z.string().optional(), template_id: z.string().optional() })
  .transform((flow) => flow.flow_id ?? flow.template_id ?? '');

const mobiles = z.string().regex(/^91[6-9]\d{9}$/, 'must be 91 and ten digits');

const codeFlow = flowOf(z.object({ mobiles, code: z.string().regex(/^\d{4,9}$/) }));

const noticeFlow = flowOf(
  z.object({
    mobiles,
    business: z.string().min(1),
    amount: z
      .string()
      .regex(/^(\d{1,2},(\d\d,)*\d{3}|\d{1,3})\.\d\d$/, 'must read like 1,50,000.00')
      .transform((rupees) => Number(rupees.replaceAll(/\D/g, ''))),
    date: z
      .string()
      .transform((date) => date.split('-').reverse().join('-'))
      .pipe(z.iso.date('must be DD-MM-YYYY')),
    ref: z.string().min(1),
  }),
);

function sendFlow(world: World, call: Call): Answer {
  const templateId = readBody(call, template);
  const requestId = world.newReference();

  if (templateId === CREDENTIALS.MSG91_CODE_TEMPLATE) {
    readBody(call, codeFlow);
    return reply({ type: 'success', message: requestId });
  }

  enforce(NOTICE_TEMPLATES.includes(templateId), 'unknown_template', 'The flow id is invalid.');
  if (world.behaviour.notices === 'unreachable') return 'unreachable';
  const recipients = readBody(call, noticeFlow);
  if (world.behaviour.notices === 'refuse') {
    throw new Refusal(null, 'The operator rejected the message.');
  }
  for (const [index, { ref, amount, date }] of recipients.entries()) {
    const id = `${requestId}.${index}`;
    const notice = { id, mandateRef: ref, amountPaise: amount, billingDate: date, at: world.now() };
    world.books.notices.put(id, notice);
  }
  return reply({ type: 'success', message: requestId });
}

export const msg91: Provider = {
  name: 'msg91',
  routes: { 'POST /api/v5/flow': sendFlow },
  isAuthorised: (call) => call.headers.authkey === CREDENTIALS.MSG91_AUTH_KEY,
  // MSG91 refuses a message with status 200: only `type` tells.
  wordRefusal: ({ message, wording }) => reply({ type: 'error', message }, wording.status),
};
