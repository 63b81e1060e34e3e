import { createContext, use } from 'react';
import type { TABLES } from './tables';

/** Given by the wide layout to its list, so that a phone downloads none of them. */
export const WideTables = createContext<typeof TABLES | null>(null);

/** Null where lists are drawn as rows: on a phone, and in the detail beside a table. */
export function useTables(): typeof TABLES | null {
  return use(WideTables);
}
