import { expect, test } from 'vitest';
import { MAX_OTHER_QUERIES, trimCache } from './trim-cache';

const query = (queryKey, state = {}) => ({
  queryKey,
  state: { data: {}, dataUpdatedAt: 0, ...state },
});
const pages = (...items) => ({ pages: items, pageParams: items.map((_, page) => page || null) });
const trim = (...queries) => trimCache({ clientState: { queries } }).clientState.queries;

test('the tabs stay, however many screens were read after them', () => {
  const details = Array.from({ length: 100 }, (_, id) =>
    query(['record', `/debits/${id}`], { dataUpdatedAt: id + 1 }),
  );
  const kept = trim(
    query(['record', '/dashboard']),
    query(['list', '/mandates', {}], { data: pages('first') }),
    ...details,
  );
  expect(kept).toHaveLength(2 + MAX_OTHER_QUERIES);
  expect(kept.slice(0, 3).map(({ queryKey }) => queryKey[1])).toEqual([
    '/dashboard',
    '/mandates',
    '/debits/99',
  ]);
});

test('a list keeps its first page, and a search nothing', () => {
  const kept = trim(
    query(['list', '/customers', {}], { data: pages('first', 'second') }),
    query(['list', '/customers', { q: 'asha' }], { data: pages('found') }),
  );
  expect(kept.map(({ state }) => state.data)).toEqual([pages('first')]);
});

test('data whose last refresh failed is kept as good data', () => {
  const [kept] = trim(
    query(['record', '/business'], { status: 'error', error: new Error('offline') }),
  );
  expect(kept.state).toMatchObject({ status: 'success', error: null, data: {} });
});
