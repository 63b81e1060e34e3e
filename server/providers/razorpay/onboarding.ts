import type { BusinessCategory } from '../../../domain/vocabulary';
import { plainName } from '../names';
import { resumeFrom, type Step } from '../onboarding-steps';
import type { Merchant, OnboardingProgress, Outcome } from '../rail';
import type { Api } from './api';
import { Created } from './entities';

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
  other: ['others', 'others'],
};

const MAX_ADDRESS_LINE = 100;

/** Razorpay wants four characters, and fails on emoji. */
const nameOf = (name: string): string => (plainName(name, 120) || 'Merchant').padEnd(4, '.');

const isPersonal = (pan: string): boolean => pan[3] === 'P';

function accountOf(merchant: Merchant, { ownerName, businessType, address }: Enach): object {
  const [category, subcategory] = TRADES[merchant.category];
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
    legal_business_name: nameOf(merchant.name),
    customer_facing_business_name: nameOf(merchant.name),
    business_type: businessType,
    contact_name: nameOf(ownerName),
    profile: { category, subcategory, addresses: { registered } },
    // A person's PAN belongs to the stakeholder.
    legal_info: isPersonal(merchant.pan) ? undefined : { pan: merchant.pan },
  };
}

export async function onboard(
  api: Api,
  merchant: Merchant,
  progress: OnboardingProgress,
): Promise<Outcome<string>> {
  const { enach } = merchant;
  if (!enach) return { kind: 'refused', detail: "eNACH needs the owner's details and address" };
  const step = resumeFrom(progress);
  const resource = (name: string, path: string, body: object, onlyAtFirst = {}): Step => ({
    name,
    create: () => api({ method: 'POST', path, body: { ...body, ...onlyAtFirst }, reply: Created }),
    correct: (id) => api({ method: 'PATCH', path: `${path}/${id}`, body, reply: Created }),
  });

  const identity = { email: enach.email, reference_id: merchant.businessId };
  const account = await step(
    resource('accountId', '/v2/accounts', accountOf(merchant, enach), identity),
  );
  if (account.kind !== 'ok') return account;
  const accountPath = `/v2/accounts/${account.value}`;

  const pan = isPersonal(merchant.pan) ? merchant.pan : enach.ownerPan;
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
  const set = await api({ method: 'PATCH', path, body: { settlements, ...terms }, reply: Created });
  return set.kind === 'ok' ? account : set;
}
