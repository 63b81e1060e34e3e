import type { BusinessCategory, Purpose } from './vocabulary';

const USUAL_PURPOSE: Partial<Record<BusinessCategory, Purpose>> = {
  coaching: 'subscription',
  tuition: 'subscription',
  landlord: 'rent_maintenance',
  housing_society: 'rent_maintenance',
  jewellery: 'deposit_advance',
};

/** What a new mandate is for, until the merchant says otherwise. */
export function usualPurpose(category: BusinessCategory): Purpose {
  return USUAL_PURPOSE[category] ?? 'emi_credit';
}
