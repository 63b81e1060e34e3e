import { resume } from '../../../domain/book/pauses';
import { changeMandate } from '../change-books';
import type { Context } from '../context';

export function resumeMandate(
  context: Context,
  businessId: string,
  mandateId: string,
): Promise<void> {
  return changeMandate(context, businessId, mandateId, resume);
}
