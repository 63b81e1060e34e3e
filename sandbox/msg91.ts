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
import { TEMPLATES } from './sms-templates';
import type { World } from './world';

/** Operators drop an SMS with a longer one. */
const MAX_VARIABLE_LENGTH = 40;

const NOTICE_TEMPLATES: string[] = [
  CREDENTIALS.MSG91_NOTICE_TEMPLATE_EN,
  CREDENTIALS.MSG91_NOTICE_TEMPLATE_HI,
];

const recipientSchema = z
  .object({ mobiles: z.string().regex(/^91[6-9]\d{9}$/, 'must be 91 and ten digits') })
  .catchall(z.string().min(1).max(MAX_VARIABLE_LENGTH));
type Recipient = z.infer<typeof recipientSchema>;

const flowOf = <Item>(recipient: z.ZodType<Item>): z.ZodType<{ recipients: Item[] }> =>
  z.object({ recipients: z.array(recipient).min(1) });

const templateSchema = z.object({ template_id: z.string(), short_url: z.literal('0').optional() });
const messageFlow = flowOf(recipientSchema);
const codeFlow = flowOf(recipientSchema.extend({ code: z.string().regex(/^\d{4,9}$/) }));

const noticeFlow = flowOf(
  z.object({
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

function fillIn(world: World, template: string, recipient: Recipient): string {
  return template.replace('PUBLIC_URL', world.publicUrl).replaceAll(/##(\w+)##/g, (_all, name) => {
    const value = recipient[name];
    enforce(value, 'missing_variable', `The template's variable ${name} has no value.`);
    return value;
  });
}

/** A notice that goes to two numbers is still one notice, and serves one payment. */
function bookNotices(world: World, call: Call, requestId: string): void {
  for (const { ref, amount, date } of readBody(call, noticeFlow).recipients) {
    const id = `${requestId}.${ref}`;
    const notice = { id, mandateRef: ref, amountPaise: amount, billingDate: date, at: world.now() };
    world.books.notices.put(id, notice);
  }
}

function sendFlow(world: World, call: Call): Answer {
  const templateId = readBody(call, templateSchema).template_id;
  const accepted = { type: 'success', message: world.newReference() };
  if (templateId === CREDENTIALS.MSG91_CODE_TEMPLATE) {
    readBody(call, codeFlow);
    return reply(accepted);
  }

  const template = TEMPLATES.get(templateId);
  enforce(template, 'unknown_template', 'The template id is invalid.');
  const isNotice = NOTICE_TEMPLATES.includes(templateId);
  const scripted = isNotice ? world.behaviour.notices : world.behaviour.messages;
  if (scripted === 'unreachable') return scripted;
  const filled = readBody(call, messageFlow).recipients.map((recipient) => ({
    to: recipient.mobiles.slice('91'.length),
    text: fillIn(world, template, recipient),
    at: world.now(),
  }));
  if (scripted === 'refuse') throw new Refusal(null, 'The operator rejected the message.');

  if (isNotice) bookNotices(world, call, accepted.message);
  const { messages } = world.books;
  for (const message of filled) messages.put(String(messages.size), message);
  return scripted === 'drop_reply' ? 'cut' : reply(accepted);
}

function templateVersions(_world: World, call: Call): Answer {
  const { template_id } = readBody(call, templateSchema);
  const isKnown = TEMPLATES.has(template_id) || template_id === CREDENTIALS.MSG91_CODE_TEMPLATE;
  return isKnown
    ? reply({ status: 'success', hasError: false, data: [{ template_id, active_status: '1' }] })
    : reply({ status: 'error', hasError: true, errors: 'The template was not found.' });
}

export const msg91: Provider = {
  name: 'msg91',
  routes: {
    'POST /api/v5/flow': sendFlow,
    'POST /api/v5/sms/getTemplateVersions': templateVersions,
  },
  isAuthorised: (call) => call.headers.authkey === CREDENTIALS.MSG91_AUTH_KEY,
  // MSG91 refuses a message with status 200: only `type` tells.
  wordRefusal: ({ message, wording }) => reply({ type: 'error', message }, wording.status),
};
