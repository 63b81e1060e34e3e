import {
  previewBill,
  previewChange,
  previewDebitChange,
  previewPause,
} from '../../../domain/book/previews';
import { debit, mandate } from '../../../domain/schemas/records';
import * as schemas from '../../../domain/schemas/term-changes';
import { changeDebitTerms } from '../../actions/debits/change-debit-terms';
import { changeTerms } from '../../actions/mandates/change-terms';
import { collectNow } from '../../actions/mandates/collect-now';
import { pauseMandate } from '../../actions/mandates/pause-mandate';
import { readOwnBook, readOwnDebit } from '../../actions/read-books';
import { findDebit } from '../../db/reads/debits';
import { findMandate } from '../../db/reads/mandates';
import { answers, type Api, byId, type HttpOptions } from '../api';
import { newRecordId } from '../idempotency';
import { viewOf } from './view-of';

export function termChangeRoutes(api: Api, { context }: HttpOptions): void {
  const toMandate = { params: byId, response: answers(mandate) };
  const toDebit = { params: byId, response: answers(debit) };

  api.post(
    '/mandates/:id/change',
    {
      schema: {
        summary: 'Change the remaining instalments',
        body: schemas.termsChange,
        ...toMandate,
      },
    },
    async (request) => {
      await changeTerms(context, request.businessId, request.params.id, request.body);
      return findMandate(viewOf(context, request), request.params.id);
    },
  );

  api.put(
    '/debits/:id',
    {
      schema: { summary: "Change a debit's amount or date", body: schemas.debitChange, ...toDebit },
    },
    async (request) => {
      await changeDebitTerms(context, request.businessId, request.params.id, request.body);
      return findDebit(viewOf(context, request), request.params.id);
    },
  );

  api.post(
    '/mandates/:id/collect',
    { schema: { summary: 'Collect now, or add a bill', body: schemas.billRequest, ...toDebit } },
    async (request) => {
      const id = newRecordId(context, request);
      await collectNow(context, request.businessId, request.params.id, request.body, id);
      return findDebit(viewOf(context, request), id);
    },
  );

  api.post(
    '/mandates/:id/pause',
    { schema: { summary: 'Pause a mandate', body: schemas.pauseRequest, ...toMandate } },
    async (request) => {
      await pauseMandate(context, request.businessId, request.params.id, request.body.until);
      return findMandate(viewOf(context, request), request.params.id);
    },
  );
}

export function termPreviewRoutes(api: Api, { context }: HttpOptions): void {
  const change = { params: byId, response: answers(schemas.changePreview) };
  const bill = { params: byId, response: answers(schemas.billPreview) };
  const pause = { params: byId, response: answers(schemas.pausePreview) };

  api.get(
    '/mandates/:id/change/preview',
    {
      schema: {
        summary: 'See what a change would do',
        querystring: schemas.termsChangeQuery,
        ...change,
      },
    },
    async ({ businessId, params, query }) =>
      previewChange(await readOwnBook(context, businessId, params.id), query),
  );

  api.get(
    '/debits/:id/change/preview',
    {
      schema: {
        summary: 'See what a change to one debit would do',
        querystring: schemas.debitChangeQuery,
        ...change,
      },
    },
    async ({ businessId, params, query }) => {
      const found = await readOwnDebit(context, businessId, params.id);
      return previewDebitChange(found.book, found.debit, query);
    },
  );

  api.get(
    '/mandates/:id/collect/preview',
    {
      schema: {
        summary: "See a bill's period, room and date",
        querystring: schemas.billQuery,
        ...bill,
      },
    },
    async ({ businessId, params, query }) =>
      previewBill(await readOwnBook(context, businessId, params.id), query),
  );

  api.get(
    '/mandates/:id/pause/preview',
    {
      schema: {
        summary: 'See what a pause would skip',
        querystring: schemas.pauseRequest,
        ...pause,
      },
    },
    async ({ businessId, params, query }) =>
      previewPause(await readOwnBook(context, businessId, params.id), query.until),
  );
}
