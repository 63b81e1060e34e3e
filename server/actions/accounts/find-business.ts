import { Refusal } from '../../../domain/problems';
import type { BusinessRow } from '../../db/account-tables';
import type { Database } from '../../db/database';

export type OwnedBusiness = BusinessRow & { ownerMobile: string };

function withOwners(db: Database) {
  return db
    .selectFrom('businesses')
    .innerJoin('owners', 'owners.id', 'businesses.ownerUid')
    .selectAll('businesses')
    .select('owners.mobile as ownerMobile');
}

export async function findBusiness(db: Database, ownerUid: string): Promise<OwnedBusiness> {
  const business = await withOwners(db).where('ownerUid', '=', ownerUid).executeTakeFirst();
  if (!business) throw new Refusal('not_found');
  return business;
}

/** As the operator names it: by its id or its owner's mobile. */
export async function findNamedBusiness(db: Database, who: string): Promise<OwnedBusiness> {
  const business = await withOwners(db)
    .where((where) => where('businesses.id', '=', who).or('mobile', '=', who))
    .executeTakeFirst();
  if (!business) throw new Error(`No business has the id or mobile ${who}.`);
  return business;
}
