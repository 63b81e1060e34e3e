import type { FastifyRequest } from 'fastify';
import { viewIn, type Context } from '../../actions/context';
import type { View } from '../../db/reads/view';

export function viewOf(context: Context, { businessId }: FastifyRequest): View {
  return viewIn(context, context.db, businessId);
}
