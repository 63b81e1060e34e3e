interface SampleEnach {
  email: string;
  ownerName: string;
  ownerPan: string;
  businessType: 'proprietorship';
  address: { street: string; city: string; state: string; postalCode: string };
  bankAccount: string;
  acceptTerms: true;
}

/** Made-up details for the panel's one tap, the account number too, as the server does not keep it. */
export function sampleEnach(business: {
  ownerMobile: string;
  bankAccountMasked: string;
}): SampleEnach {
  return {
    email: `${business.ownerMobile}@example.com`,
    ownerName: 'Sandbox Owner',
    ownerPan: 'ABCPE1234F',
    businessType: 'proprietorship',
    address: { street: '1 Main Road', city: 'Pune', state: 'Maharashtra', postalCode: '411001' },
    bankAccount: business.bankAccountMasked.replaceAll('X', '1'),
    acceptTerms: true,
  };
}
