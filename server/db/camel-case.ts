import {
  CamelCasePlugin,
  type PluginTransformResultArgs,
  type QueryResult,
  type UnknownRow,
} from 'kysely';

/**
 * Kysely's own plugin builds each row key by key, which V8 turns into a hash table, slow to read and
 * to copy. Rows cloned from one blank share a fixed shape. JSON inside a row keeps its keys.
 */
export class CamelCaseColumns extends CamelCasePlugin {
  override async transformResult({
    result,
  }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const columns = Object.keys(result.rows[0] ?? {}).map(
      (name) => [name, this.camelCase(name)] as const,
    );
    const blank = Object.fromEntries(columns.map(([, key]) => [key, null]));
    const rows = result.rows.map((stored) => {
      const row: UnknownRow = { ...blank };
      for (const [name, key] of columns) row[key] = stored[name];
      return row;
    });
    return { ...result, rows };
  }
}
