// What Razorpay lets a partner change on an account, which depends on how far its review has got.
import * as z from 'zod/mini';
import { ok } from '../gateway';
import { optionalText } from '../json';
import type { Outcome } from '../rail';
import type { Api } from './api';

export const Requirement = z.object({
  field_reference: optionalText,
  reason_code: optionalText,
  description: optionalText,
});

const Product = z.object({
  activation_status: z.string(),
  requirements: z.catch(z.array(Requirement), []),
  active_configuration: z.catch(
    z.optional(
      z.object({
        settlements: z.object({ account_number: optionalText, ifsc_code: optionalText }),
      }),
    ),
    undefined,
  ),
});

const LOCKED = ['under_review', 'activated', 'activated_kyc_pending'];

/** Requirements name some fields otherwise than requests do. */
const REQUEST_NAMES: [RegExp, string][] = [
  [/^business_name$/, 'legal_business_name'],
  [/^settlements\.ifsc$/, 'settlements.ifsc_code'],
  [/^profile\.address\./, 'profile.addresses.'],
];

export interface Review {
  status: string;
  /** Dotted paths. Null where every field may be sent. */
  openFields: string[] | null;
  settlements: { account_number?: string; ifsc_code?: string };
}

const NOT_STARTED: Review = { status: 'requested', openFields: null, settlements: {} };

function openFieldsOf({
  activation_status,
  requirements,
}: z.infer<typeof Product>): string[] | null {
  if (LOCKED.includes(activation_status)) return [];
  if (activation_status !== 'needs_clarification') return null;
  // While things are merely missing, nobody has reviewed the account, and all of it may change.
  if (!requirements.some(({ reason_code }) => reason_code === 'needs_clarification')) return null;
  return requirements.map(({ field_reference = '' }) =>
    REQUEST_NAMES.reduce((name, [theirs, ours]) => name.replace(theirs, ours), field_reference),
  );
}

export async function readReview(
  api: Api,
  { accountId, productId }: Record<string, string | undefined>,
): Promise<Outcome<Review>> {
  if (!productId) return ok(NOT_STARTED);
  const path = `/v2/accounts/${accountId}/products/${productId}`;
  const product = await api({ method: 'GET', path, reply: Product });
  if (product.kind !== 'ok') return product;
  return ok({
    status: product.value.activation_status,
    openFields: openFieldsOf(product.value),
    settlements: product.value.active_configuration?.settlements ?? {},
  });
}

export const isOpen = ({ openFields }: Review, path: string): boolean =>
  openFields?.includes(path) ?? true;

/** The part of `body` that may be sent, or undefined if there is none. */
export function openPart(review: Review, body: object, prefix = ''): object | undefined {
  const entries = Object.entries(body).flatMap(([name, value]: [string, unknown]) => {
    const path = prefix + name;
    const inner =
      typeof value === 'object' && value ? openPart(review, value, `${path}.`) : undefined;
    const kept = isOpen(review, path) ? value : inner;
    return kept === undefined ? [] : [[name, kept]];
  });
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}
