import { z } from 'zod';
import { FAILURE_NAMES, isFailureName } from './failures';

/** Well beyond the five days of the slowest bank that Razorpay describes. */
const MAX_BANK_DELAY_HOURS = 720;

const callBehaviour = z.enum(['accept', 'refuse', 'unreachable']);

const behaviourSchema = z.strictObject({
  debits: z.enum(['succeed', 'fail', 'hold', 'drop_reply', 'unreachable']),
  refunds: z.enum(['succeed', 'fail', 'hold', 'refuse', 'drop_reply', 'unreachable']),
  mandates: callBehaviour,
  notices: callBehaviour,
  linkPayments: callBehaviour,
  messages: z.enum([...callBehaviour.options, 'drop_reply']),
  failureReason: z.enum(FAILURE_NAMES),
  bankDelayHours: z.number().min(0).max(MAX_BANK_DELAY_HOURS),
  tokenWebhooks: z.enum(['send', 'withhold']),
  webhookOrder: z.enum(['normal', 'reversed']),
});

export const behaviourChangeSchema = behaviourSchema.partial();

export type Behaviour = z.infer<typeof behaviourSchema>;
export type BehaviourChange = z.infer<typeof behaviourChangeSchema>;

export const DEFAULT_BEHAVIOUR: Behaviour = {
  debits: 'succeed',
  refunds: 'succeed',
  mandates: 'accept',
  notices: 'accept',
  linkPayments: 'accept',
  messages: 'accept',
  failureReason: 'insufficient_funds',
  bankDelayHours: 0,
  tokenWebhooks: 'send',
  webhookOrder: 'normal',
};

const INSTANT_HINT = 'Give an ISO 8601 instant with its zone, or a date as YYYY-MM-DD.';

/** A bare date stands for its start in India. */
export const instantSchema = z.union(
  [z.iso.datetime({ offset: true }), z.iso.date()],
  INSTANT_HINT,
);

export function readInstant(text: string): number {
  return Date.parse(text.includes('T') ? text : `${text}T00:00:00+05:30`);
}

const WITH_FAILURE_NAME = ['debit_failed', 'approval_failed', 'link_failed'];

export const testEventSchema = z
  .object({
    type: z.enum([
      'authorised',
      'declined',
      'approval_failed',
      'paid_by_link',
      'link_failed',
      'revoked',
      'debit_succeeded',
      'debit_failed',
      'chargeback',
      'chargeback_won',
      'refund_succeeded',
      'refund_failed',
      'kyc_approved',
      'kyc_rejected',
      'enach_approved',
      'enach_rejected',
    ]),
    providerRef: z.string().min(1).max(256),
    id: z.string().min(1).max(256).optional(),
    reason: z
      .string()
      .min(1)
      .max(500)
      .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'Use one line of plain text.')
      .optional(),
    /** Of a chargeback, which is otherwise for the whole payment. */
    amountPaise: z.int().positive().optional(),
    /** With `enach_rejected`: the only fields that Razorpay will then take, such as `kyc.pan`. */
    fields: z
      .array(z.string().regex(/^[a-z0-9_.]{1,100}$/))
      .min(1)
      .max(20)
      .optional(),
    at: instantSchema
      .refine((text) => !(readInstant(text) < 0), 'Give a time from 1970 on.')
      .optional(),
  })
  .refine(
    ({ type, reason }) => !WITH_FAILURE_NAME.includes(type) || !reason || isFailureName(reason),
    {
      path: ['reason'],
      error: `Use one of ${FAILURE_NAMES.join(', ')}.`,
    },
  );

export type TestEvent = z.infer<typeof testEventSchema>;

export interface SentEvent {
  /** Sending it again redelivers the same webhooks. */
  id: string;
  webhooks: number;
}
