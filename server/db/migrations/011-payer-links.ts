/** Release 1.0.0 gave an eNACH mandate only Razorpay's link. Two UUIDs give 40 random digits. */
export const payerLinks: string[] = [
  `update mandates
  set approval_token = left(replace(gen_random_uuid() || '' || gen_random_uuid(), '-', ''), 40)
  where provider_link is not null and approval_token is null`,
];
