import { customerEdit } from '../../../domain/schemas/edits';
import { customerQuery } from '../../../domain/schemas/queries';
import { customer, customerDetail, pageOf } from '../../../domain/schemas/records';
import { customerRequest } from '../../../domain/schemas/requests';
import { changeCustomer } from '../../actions/accounts/change-customer';
import { createCustomer } from '../../actions/accounts/create-customer';
import { deleteCustomer } from '../../actions/accounts/delete-customer';
import { findCustomer, listCustomers } from '../../db/reads/customers';
import { answers, type Api, byId, type HttpOptions } from '../api';
import { newRecordId } from '../idempotency';
import { viewOf } from './view-of';

export function customerRoutes(api: Api, { context }: HttpOptions): void {
  const list = { querystring: customerQuery, response: answers(pageOf(customer)) };
  const response = answers(customerDetail);
  const one = { params: byId, response };

  api.get('/customers', { schema: { summary: 'List or search customers', ...list } }, (request) =>
    listCustomers(viewOf(context, request), request.query),
  );

  api.post(
    '/customers',
    { schema: { summary: 'Add a customer', body: customerRequest, response } },
    async (request) => {
      const id = newRecordId(context, request);
      await createCustomer(context, request.businessId, request.body, id);
      return findCustomer(viewOf(context, request), id);
    },
  );

  api.get('/customers/:id', { schema: { summary: 'Read a customer', ...one } }, (request) =>
    findCustomer(viewOf(context, request), request.params.id),
  );

  api.put(
    '/customers/:id',
    { schema: { summary: "Replace a customer's details", body: customerEdit, ...one } },
    async (request) => {
      await changeCustomer(context, request.businessId, request.params.id, request.body);
      return findCustomer(viewOf(context, request), request.params.id);
    },
  );

  api.delete(
    '/customers/:id',
    { schema: { summary: 'Delete a customer', ...one } },
    async (request) => {
      const record = await findCustomer(viewOf(context, request), request.params.id);
      await deleteCustomer(context, request.businessId, record.id);
      return record;
    },
  );
}
