import * as z from 'zod/mini';
import { isPersonalPan } from '../../../domain/business';
import type { BusinessCategory } from '../../../domain/vocabulary';
import { ok } from '../gateway';
import { webLink } from '../json';
import { plainName } from '../names';
import { resumeFrom, type Step } from '../onboarding-steps';
import type {
  Merchant,
  MerchantProfile,
  OnboardingProgress,
  Outcome,
  ProviderTerms,
  Setback,
} from '../rail';
import type { Api } from './api';
import { Created } from './entities';
import { isOpen, openPart, readReview, type Review } from './review';

type Enach = NonNullable<Merchant['enach']>;

const TRADES: Record<BusinessCategory, [category: string, subcategory: string]> = {
  fmcg: ['ecommerce', 'wholesale'],
  electronics: ['ecommerce', 'electronics_and_furniture'],
  mobiles: ['ecommerce', 'electronics_and_furniture'],
  grocery: ['ecommerce', 'grocery'],
  clothing: ['ecommerce', 'fashion_and_lifestyle'],
  pharma: ['healthcare', 'pharmacy'],
  jewellery: ['ecommerce', 'fashion_and_lifestyle'],
  restaurant: ['food', 'restaurant'],
  online_seller: ['ecommerce', 'ecommerce_marketplace'],
  coaching: ['education', 'coaching'],
  tuition: ['education', 'coaching'],
  landlord: ['housing', 'space_rental'],
  housing_society: ['housing', 'rwa'],
  // A subcategory is mandatory, and Razorpay's own `others` lists none.
  other: ['services', 'business_services'],
};

const MAX_ADDRESS_LINE = 100;

/** Razorpay wants four characters, and fails on emoji. */
const nameOf = (name: string): string => (plainName(name, 120) || 'Merchant').padEnd(4, '.');

function tradeOf(profile: MerchantProfile): object {
  const [category, subcategory] = TRADES[profile.category];
  return { category, subcategory };
}

function namesOf({ name }: MerchantProfile): object {
  return { legal_business_name: nameOf(name), customer_facing_business_name: nameOf(name) };
}

function accountOf(merchant: Merchant, { ownerName, businessType, address }: Enach): object {
  const street = plainName(address.street, 2 * MAX_ADDRESS_LINE);
  const street1 = plainName(street, MAX_ADDRESS_LINE);
  const city = plainName(address.city, MAX_ADDRESS_LINE);
  const registered = {
    street1,
    // Required, though the merchant types one line.
    street2: plainName(street.slice(street1.length), MAX_ADDRESS_LINE) || city,
    city,
    state: plainName(address.state, MAX_ADDRESS_LINE),
    postal_code: address.postalCode,
    country: 'IN',
  };
  return {
    phone: merchant.mobile,
    ...namesOf(merchant),
    business_type: businessType,
    contact_name: nameOf(ownerName),
    profile: { ...tradeOf(merchant), addresses: { registered } },
    // A person's PAN belongs to the stakeholder.
    legal_info: isPersonalPan(merchant.pan) ? undefined : { pan: merchant.pan },
  };
}

const lockedOut = (what: string, { status }: Review): Setback => ({
  kind: 'refused',
  detail: `Only Razorpay's support can change the ${what} now. The account's status is ${status}`,
});

/** Sends the fields that Razorpay will take, since one more would have the whole request refused. */
async function correct(
  api: Api,
  review: Review,
  path: string,
  body: object,
): Promise<Outcome<unknown>> {
  const open = openPart(review, body);
  return open ? api({ method: 'PATCH', path, body: open, reply: Created }) : ok(null);
}

function canSettleTo({ bankAccount, bankIfsc }: Merchant, review: Review): boolean {
  const { account_number, ifsc_code } = review.settlements;
  return (
    (account_number === bankAccount || isOpen(review, 'settlements.account_number')) &&
    (ifsc_code === bankIfsc || isOpen(review, 'settlements.ifsc_code'))
  );
}

export async function onboard(
  api: Api,
  merchant: Merchant,
  progress: OnboardingProgress,
): Promise<Outcome<string>> {
  const { enach } = merchant;
  if (!enach) return { kind: 'refused', detail: "eNACH needs the owner's details and address" };
  const reviewed = await readReview(api, progress.saved);
  if (reviewed.kind !== 'ok') return reviewed;
  const review = reviewed.value;
  if (!canSettleTo(merchant, review)) return lockedOut('bank account', review);

  const step = resumeFrom(progress);
  const resource = (name: string, path: string, body: object, onlyAtFirst = {}): Step => ({
    name,
    create: () => api({ method: 'POST', path, body: { ...body, ...onlyAtFirst }, reply: Created }),
    correct: (id) => correct(api, review, `${path}/${id}`, body),
  });

  const identity = { email: enach.email, reference_id: merchant.businessId };
  const account = await step(
    resource('accountId', '/v2/accounts', accountOf(merchant, enach), identity),
  );
  if (account.kind !== 'ok') return account;
  const accountPath = `/v2/accounts/${account.value}`;

  const pan = isPersonalPan(merchant.pan) ? merchant.pan : enach.ownerPan;
  const owner = { name: nameOf(enach.ownerName), email: enach.email, kyc: pan && { pan } };
  const stakeholder = await step(resource('stakeholderId', `${accountPath}/stakeholders`, owner));
  if (stakeholder.kind !== 'ok') return stakeholder;

  const terms = { tnc_accepted: true, ip: enach.ip };
  const request = { product_name: 'payment_gateway', ...terms };
  const { name, create } = resource('productId', `${accountPath}/products`, request);
  const product = await step({ name, create });
  if (product.kind !== 'ok') return product;

  const settlements = {
    account_number: merchant.bankAccount,
    ifsc_code: merchant.bankIfsc,
    beneficiary_name: nameOf(enach.businessType === 'individual' ? enach.ownerName : merchant.name),
  };
  const path = `${accountPath}/products/${product.value}`;
  const set = await correct(api, review, path, { settlements, ...terms });
  return set.kind === 'ok' ? account : set;
}

export async function correctProfile(
  api: Api,
  profile: MerchantProfile,
  { saved }: OnboardingProgress,
): Promise<Outcome<null>> {
  if (!saved.accountId) return ok(null);
  const review = await readReview(api, saved);
  if (review.kind !== 'ok') return review;
  const body = { ...namesOf(profile), profile: tradeOf(profile) };
  if (!openPart(review.value, body)) return lockedOut('name or category', review.value);
  const sent = await correct(api, review.value, `/v2/accounts/${saved.accountId}`, body);
  return sent.kind === 'ok' ? ok(null) : sent;
}

const Terms = z.object({ tnc: z.object({ terms: webLink, privacy: webLink, agreement: webLink }) });

export async function fetchTerms(api: Api): Promise<Outcome<ProviderTerms>> {
  const found = await api({ method: 'GET', path: '/v2/products/payments/tnc', reply: Terms });
  return found.kind === 'ok' ? ok(found.value.tnc) : found;
}
