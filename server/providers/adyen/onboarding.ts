import type { BusinessLinesApi } from '@adyen/api-library/lib/src/services/legalEntityManagement/businessLinesApi';
import type { LegalEntitiesApi } from '@adyen/api-library/lib/src/services/legalEntityManagement/legalEntitiesApi';
import type { TransferInstrumentsApi } from '@adyen/api-library/lib/src/services/legalEntityManagement/transferInstrumentsApi';
import type { AccountMerchantLevelApi } from '@adyen/api-library/lib/src/services/management/accountMerchantLevelApi';
import type { PayoutSettingsMerchantLevelApi } from '@adyen/api-library/lib/src/services/management/payoutSettingsMerchantLevelApi';
import type * as Kyc from '@adyen/api-library/lib/src/typings/legalEntityManagement/models';
import type { BusinessCategory } from '../../../domain/vocabulary';
import { type Gateway, ok } from '../gateway';
import { plainName } from '../names';
import { resumeFrom } from '../onboarding-steps';
import type { Merchant, MerchantProfile, Outcome, Rail } from '../rail';
import type { AdyenOnboardingSettings } from '../settings';
import { connect, type Api } from './library';

/** NAICS groups, on which Adyen's industry codes are built. */
const INDUSTRY_CODES: Record<BusinessCategory, string> = {
  fmcg: '4244',
  electronics: '4431B',
  mobiles: '4431B',
  grocery: '4451',
  clothing: '4481',
  pharma: '44611',
  jewellery: '4483',
  restaurant: '722',
  online_seller: '4541',
  coaching: '6116',
  tuition: '6116',
  landlord: '5311',
  housing_society: '8139',
  other: '4539',
};
const SALES_CHANNELS = ['eCommerce'];
const MAX_NAME_LENGTH = 200;

function legalEntityOf(
  merchant: MerchantProfile,
): Kyc.LegalEntityInfoRequiredType & Kyc.LegalEntityInfo {
  return {
    type: 'organization',
    reference: merchant.businessId,
    organization: {
      legalName: plainName(merchant.name, MAX_NAME_LENGTH) || 'Merchant',
      registeredAddress: { country: 'IN' },
      phone: { number: `+91${merchant.mobile}`, type: 'mobile' },
      taxInformation: [{ country: 'IN', number: merchant.pan }],
    },
  } as never;
}

function tradeOf(merchant: MerchantProfile): Kyc.BusinessLineInfoUpdate {
  return {
    industryCode: INDUSTRY_CODES[merchant.category],
    salesChannels: SALES_CHANNELS,
    webDataExemption: { reason: 'noOnlinePresence' },
  } as Kyc.BusinessLineInfoUpdate;
}

function bankAccountOf(merchant: Merchant, legalEntityId: string): Kyc.TransferInstrumentInfo {
  return {
    legalEntityId,
    type: 'bankAccount',
    bankAccount: {
      countryCode: 'IN',
      // Adyen has no Indian format. An IFSC names a branch as a BIC does, and is as long.
      accountIdentification: {
        type: 'numberAndBic',
        accountNumber: merchant.bankAccount,
        bic: merchant.bankIfsc,
      },
    },
  } as Kyc.TransferInstrumentInfo;
}

export function createOnboarding(
  settings: AdyenOnboardingSettings,
  apiKey: string,
  gateway: Gateway,
): Required<Pick<Rail, 'onboard' | 'correctProfile'>> {
  const kyc = { gateway, url: settings.legalEntityUrl, apiKey: settings.legalEntityApiKey };
  const kycApi = <Service>(file: string, name: string): Api<Service> =>
    connect(kyc, `legalEntityManagement/${file}`, name);
  const managementApi = <Service>(file: string, name: string): Api<Service> =>
    connect({ gateway, url: settings.managementUrl, apiKey }, `management/${file}`, name);

  const entities = kycApi<LegalEntitiesApi>('legalEntitiesApi', 'LegalEntitiesApi');
  const lines = kycApi<BusinessLinesApi>('businessLinesApi', 'BusinessLinesApi');
  const banks = kycApi<TransferInstrumentsApi>('transferInstrumentsApi', 'TransferInstrumentsApi');
  const merchants = managementApi<AccountMerchantLevelApi>(
    'accountMerchantLevelApi',
    'AccountMerchantLevelApi',
  );
  const payouts = managementApi<PayoutSettingsMerchantLevelApi>(
    'payoutSettingsMerchantLevelApi',
    'PayoutSettingsMerchantLevelApi',
  );

  const correctProfile: Rail['correctProfile'] = async (profile, { saved }) => {
    const { legalEntityId, businessLineId } = saved;
    if (!legalEntityId) return ok(null);
    let sent: Outcome<unknown> = await entities((api) =>
      api.updateLegalEntity(legalEntityId, legalEntityOf(profile)),
    );
    if (sent.kind === 'ok' && businessLineId) {
      sent = await lines((api) => api.updateBusinessLine(businessLineId, tradeOf(profile)));
    }
    return sent.kind === 'ok' ? ok(null) : sent;
  };

  const onboard: Rail['onboard'] = async (merchant, progress) => {
    const step = resumeFrom(progress);
    const entity = await step({
      name: 'legalEntityId',
      create: () => entities((api) => api.createLegalEntity(legalEntityOf(merchant))),
      correct: (id) => entities((api) => api.updateLegalEntity(id, legalEntityOf(merchant))),
    });
    if (entity.kind !== 'ok') return entity;
    const legalEntityId = entity.value;

    const trade = tradeOf(merchant);
    const newLine = { ...trade, legalEntityId, service: 'paymentProcessing' };
    const line = await step({
      name: 'businessLineId',
      create: () => lines((api) => api.createBusinessLine(newLine as Kyc.BusinessLineInfo)),
      correct: (id) => lines((api) => api.updateBusinessLine(id, trade)),
    });
    if (line.kind !== 'ok') return line;

    const bankAccount = bankAccountOf(merchant, legalEntityId);
    const bank = await step({
      name: 'transferInstrumentId',
      create: () => banks((api) => api.createTransferInstrument(bankAccount)),
      correct: (id) => banks((api) => api.updateTransferInstrument(id, bankAccount)),
    });
    if (bank.kind !== 'ok') return bank;

    const newAccount = {
      companyId: settings.companyId,
      pricingPlan: settings.pricingPlan,
      reference: merchant.businessId,
      legalEntityId,
      businessLineId: line.value,
      salesChannels: SALES_CHANNELS,
    };
    const account = await step({
      name: 'merchantId',
      create: () => merchants((api) => api.createMerchantAccount(newAccount)),
    });
    if (account.kind !== 'ok') return account;

    const payTo = { transferInstrumentId: bank.value };
    const payout = await step({
      name: 'payoutSettingsId',
      create: () => payouts((api) => api.addPayoutSetting(account.value, payTo)),
    });
    if (payout.kind !== 'ok') return payout;

    const asked = await merchants((api) => api.requestToActivateMerchantAccount(account.value));
    return asked.kind === 'ok' ? account : asked;
  };
  return { onboard, correctProfile };
}
