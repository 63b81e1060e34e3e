import {
  CamelCasePlugin,
  type PluginTransformResultArgs,
  type QueryResult,
  type UnknownRow,
} from 'kysely';

type RowMaker = (cells: unknown[]) => UnknownRow;

/**
 * The driver and Kysely's own plugin each build a row key by key, which took a fifth of a worker's
 * time. Here a row is one object literal, compiled once for its columns. JSON in it keeps its keys.
 */
export class CamelCaseColumns extends CamelCasePlugin {
  /** Column names come from the server's own statements, so these are few. */
  private readonly makers = new Map<string, RowMaker>();

  rowMaker(columns: string[]): RowMaker {
    const signature = JSON.stringify(columns);
    let maker = this.makers.get(signature);
    if (!maker) {
      const keys = columns.map((column) => JSON.stringify(this.camelCase(column)));
      const properties = keys.map((key, index) => `${key}: cells[${index}]`);
      maker = new Function('cells', `return { ${properties.join()} }`) as RowMaker;
      this.makers.set(signature, maker);
    }
    return maker;
  }

  override async transformResult({
    result,
  }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    return result;
  }
}
