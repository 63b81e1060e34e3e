export const unpaidWhenDrafted: string[] = [`alter table mandates add unpaid_paise bigint`];
