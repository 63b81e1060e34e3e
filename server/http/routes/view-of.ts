import type { FastifyRequest } from 'fastify';
import type { Context } from '../../actions/context';
import type { View } from '../../db/reads/view';

/** What the signed-in business may read, as of now. */
export function viewOf(context: Context, { businessId }: FastifyRequest): View {
  const { db, clock, publicUrl, noticeLeadHours } = context;
  return { db, businessId, now: clock.now(), publicUrl, noticeLeadHours };
}
