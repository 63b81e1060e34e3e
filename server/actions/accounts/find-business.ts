import { Refusal } from '../../../domain/problems';
import type { BusinessRow } from '../../db/account-tables';
import type { Database } from '../../db/database';

export async function findBusiness(
  db: Database,
  ownerUid: string,
): Promise<BusinessRow & { ownerMobile: string }> {
  const business = await db
    .selectFrom('businesses')
    .innerJoin('owners', 'owners.id', 'businesses.ownerUid')
    .selectAll('businesses')
    .select('owners.mobile as ownerMobile')
    .where('ownerUid', '=', ownerUid)
    .executeTakeFirst();
  if (!business) throw new Refusal('not_found');
  return business;
}
