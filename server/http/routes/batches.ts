import { createHash } from 'node:crypto';
import { dayOf } from '../../../domain/calendar';
import { Refusal } from '../../../domain/problems';
import * as schemas from '../../../domain/schemas/batches';
import { pageQuery } from '../../../domain/schemas/queries';
import { pageOf } from '../../../domain/schemas/records';
import { rowsUnder } from '../../../domain/sheets/layout';
import { sampleSheet } from '../../../domain/sheets/samples';
import { MAX_FILE_BYTES } from '../../../domain/sheets/sheet';
import { findBusiness } from '../../actions/accounts/find-business';
import { changeBatch, mendRow } from '../../actions/batches/change-preview';
import { importSheet, openSheets } from '../../actions/batches/import-sheet';
import { previewBulk } from '../../actions/batches/preview-bulk';
import { startBatch } from '../../actions/batches/start-batch';
import {
  findBatch,
  findStoredBatch,
  listBatches,
  listBatchRows,
  unapprovedMandateIds,
} from '../../db/reads/batches';
import { streamResult } from '../../statement/batch-result';
import { answers, type Api, byId, type HttpOptions } from '../api';
import { sendDownload } from '../download';
import { answerError } from '../errors';
import { newRecordId } from '../idempotency';
import { viewOf } from './view-of';

const response = answers(schemas.batch);
const one = { params: byId, response };
/** Ten thousand ids. */
const MAX_SELECTION_BYTES = 300 * 1024;
const ROWS_SHOWN = 5;

class Upload {
  readonly bytes: Buffer;

  constructor(bytes: Buffer) {
    this.bytes = bytes;
  }

  /** By this an Idempotency-Key tells two files apart. */
  toJSON(): string {
    return createHash('sha256').update(this.bytes).digest('hex');
  }
}

/** In a scope of its own, where a body of any type is a file. */
export function importRoute(api: Api, { context }: HttpOptions): void {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, new Upload(bytes)),
  );
  const summary = 'Preview a spreadsheet, whose bytes are the body';
  api.post(
    '/batches/import',
    {
      schema: { summary, querystring: schemas.importQuery, response },
      bodyLimit: MAX_FILE_BYTES,
      errorHandler: (error, request, reply) =>
        answerError(
          error.statusCode === 413 ? new Refusal('file_too_large', 'file') : error,
          request,
          reply,
        ),
    },
    async (request) => {
      const { body, query, businessId } = request;
      if (!(body instanceof Upload)) throw new Refusal('no_table', 'file');
      const id = newRecordId(context, request);
      await importSheet(context, businessId, { kind: query.kind, bytes: body.bytes }, id);
      return findBatch(viewOf(context, request), id);
    },
  );
}

export function batchRoutes(api: Api, { context }: HttpOptions): void {
  const list = { querystring: pageQuery, response: answers(pageOf(schemas.batch)) };
  api.get(
    '/batches',
    { schema: { summary: 'List the batches that were started', ...list } },
    (request) => listBatches(viewOf(context, request), request.query),
  );

  api.post(
    '/batches',
    {
      schema: {
        summary: 'Preview an action on many mandates',
        body: schemas.bulkRequest,
        response,
      },
      bodyLimit: MAX_SELECTION_BYTES,
    },
    async (request) => {
      const id = newRecordId(context, request);
      await previewBulk(context, request.businessId, request.body, id);
      return findBatch(viewOf(context, request), id);
    },
  );

  api.get('/batches/:id', { schema: { summary: 'Read a batch', ...one } }, (request) =>
    findBatch(viewOf(context, request), request.params.id),
  );

  api.put(
    '/batches/:id',
    { schema: { summary: 'Correct how a sheet is read', body: schemas.batchChange, ...one } },
    async (request) => {
      await changeBatch(context, request.businessId, request.params.id, request.body);
      return findBatch(viewOf(context, request), request.params.id);
    },
  );

  const rows = { querystring: schemas.rowQuery, response: answers(pageOf(schemas.batchRow)) };
  api.get(
    '/batches/:id/rows',
    { schema: { summary: "List a batch's rows", params: byId, ...rows } },
    (request) => listBatchRows(viewOf(context, request), request.params.id, request.query),
  );

  const mend = { params: schemas.rowAddress, body: schemas.rowMend, response };
  api.put(
    '/batches/:id/rows/:line',
    { schema: { summary: 'Mend a row, or leave it out', ...mend } },
    async (request) => {
      await mendRow(context, request.businessId, request.params, request.body);
      return findBatch(viewOf(context, request), request.params.id);
    },
  );

  api.post(
    '/batches/:id/start',
    { schema: { summary: 'Run the ready rows', ...one } },
    async (request) => {
      await startBatch(context, request.businessId, request.params.id);
      return findBatch(viewOf(context, request), request.params.id);
    },
  );

  api.post(
    '/batches/:id/send-again',
    { schema: { summary: 'Preview Send again for all who have not approved', ...one } },
    async (request) => {
      const view = viewOf(context, request);
      const earlier = await findStoredBatch(view, request.params.id);
      const mandateIds = await unapprovedMandateIds(view, earlier.id);
      const id = newRecordId(context, request);
      const again = schemas.bulkRequest.parse({ action: 'send_again', mandateIds });
      await previewBulk(context, request.businessId, again, id);
      return findBatch(view, id);
    },
  );
}

export function batchFileRoutes(api: Api, { context }: HttpOptions): void {
  api.get(
    '/batches/:id/cells',
    {
      schema: {
        summary: "Read a preview's first cells",
        params: byId,
        response: answers(schemas.firstCells),
      },
    },
    async (request) => {
      const view = viewOf(context, request);
      const batch = await findStoredBatch(view, request.params.id);
      const open = await openSheets(view, batch);
      const sheet = open?.sheets[open.choices.sheet];
      return {
        rows: sheet ? rowsUnder(sheet, batch.facts?.headerLine ?? null).slice(0, ROWS_SHOWN) : [],
      };
    },
  );

  api.get(
    '/batches/:id/result.csv',
    { schema: { summary: 'Download the rows, with each link', params: byId } },
    async (request, reply) => {
      const view = viewOf(context, request);
      const { id, approvals } = await findBatch(view, request.params.id);
      const { language } = await findBusiness(context.db, request.session.ownerUid);
      const rows = streamResult(view, id, { language, sendsMandates: approvals !== undefined });
      return sendDownload(reply, 'result', 'csv', rows);
    },
  );

  api.get(
    '/batches/sample.xlsx',
    { schema: { summary: 'Download a sample sheet', querystring: schemas.importQuery } },
    async ({ query: { kind }, session }, reply) => {
      const { language } = await findBusiness(context.db, session.ownerUid);
      const data = sampleSheet(kind, language, dayOf(context.clock.now()));
      const { build } = await import('node-xlsx');
      const options = { '!cols': data[0]?.map(() => ({ wch: 18 })) };
      return sendDownload(
        reply,
        `sample-${kind}`,
        'xlsx',
        build([{ name: 'Sheet1', data, options }]),
      );
    },
  );
}
