import type { Database } from '../db/database';

type Row = Record<string, unknown>;

export function listBusinesses(db: Database, all: boolean, limit: number): Promise<Row[]> {
  return db
    .selectFrom('businesses')
    .innerJoin('owners', 'owners.id', 'businesses.ownerUid')
    .select(['businesses.id', 'name', 'mobile', 'bankIfsc', 'bankAccountMasked', 'createdAt'])
    .select(['status', 'providerMerchantId', 'enachStatus', 'enachMerchantId'])
    .select(['enachAwaitsBank', 'suspended'])
    .$if(!all, (query) =>
      query.where((where) => where.or({ status: 'kyc_pending', enachStatus: 'pending' })),
    )
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
}

export function listCases(db: Database, all: boolean, limit: number): Promise<Row[]> {
  return db
    .selectFrom('cases')
    .leftJoin('mandates', 'mandates.id', 'cases.mandateId')
    .leftJoin('debits', 'debits.id', 'cases.debitId')
    .selectAll('cases')
    .select(['mandates.businessId', 'mandates.rail', 'mandates.providerMandateRef'])
    .select(['debits.amountPaise', 'debits.providerPaymentRef'])
    .$if(!all, (query) => query.where('cases.settledAt', 'is', null))
    .orderBy('cases.id', 'desc')
    .limit(limit)
    .execute();
}

export function listFeedback(db: Database, _all: boolean, limit: number): Promise<Row[]> {
  return db
    .selectFrom('feedback')
    .innerJoin('businesses', 'businesses.id', 'feedback.businessId')
    .innerJoin('owners', 'owners.id', 'businesses.ownerUid')
    .selectAll('feedback')
    .select(['businesses.name', 'owners.mobile'])
    .orderBy('feedback.createdAt', 'desc')
    .limit(limit)
    .execute();
}
