// An .xlsx file, written as its rows are read. The spreadsheet libraries that are still kept hold a
// whole workbook in memory, or stream only one sheet, so this gives the zip library the XML itself.
import { strToU8, Zip, ZipDeflate } from 'fflate';
import { daysBetween, SPREADSHEET_DAY_ZERO, type Day } from '../../domain/calendar';

/** Text is always stored as text, so nothing that a person typed can become a formula or a number. */
export type Cell = string | number | null | { paise: number } | { day: Day } | { heading: string };

export interface Sheet {
  name: string;
  /** In characters. */
  widths: number[];
  /** The first row stays in view. */
  chunks: AsyncIterable<Cell[][]> | Iterable<Cell[][]>;
}

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const PART_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** Places in `cellXfs` below. */
const STYLE = { money: 1, day: 2, heading: 3 };
const STYLES = `<styleSheet ${MAIN}>
<numFmts count="1"><numFmt numFmtId="164" formatCode="dd\\-mm\\-yyyy"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font>
<font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill>
<fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border/></borders>
<cellStyleXfs count="1"><xf/></cellStyleXfs>
<cellXfs count="4"><xf numFmtId="0"/><xf numFmtId="4" applyNumberFormat="1"/>
<xf numFmtId="164" applyNumberFormat="1"/><xf numFmtId="0" fontId="1" applyFont="1"/></cellXfs>
</styleSheet>`;

/** The format's own escape, _xHHHH_, carries what XML cannot, and so must be escaped itself. */
function escaped(text: string): string {
  return text
    .replace(/_(?=x[\da-f]{4}_)|[^\P{Cc}\n\t]|[\uFFFE\uFFFF]/giu, (character) => {
      return `_x${character.charCodeAt(0).toString(16).padStart(4, '0')}_`;
    })
    .replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function cellXml(cell: Cell, place: string): string {
  const number = (value: number, style = 0): string =>
    `<c r="${place}" s="${style}"><v>${value}</v></c>`;
  const text = (value: string, style = 0): string =>
    `<c r="${place}" s="${style}" t="inlineStr"><is><t>${escaped(value)}</t></is></c>`;
  if (cell === null) return '';
  if (typeof cell === 'string') return text(cell);
  if (typeof cell === 'number') return number(cell);
  if ('heading' in cell) return text(cell.heading, STYLE.heading);
  if ('day' in cell) return number(daysBetween(SPREADSHEET_DAY_ZERO, cell.day), STYLE.day);
  return number(cell.paise / 100, STYLE.money);
}

const COLUMN_NAMES = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

async function* sheetXml({ widths, chunks }: Sheet): AsyncGenerator<string> {
  const columns = widths.map(
    (width, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  yield `<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${columns.join('')}</cols><sheetData>`;
  let rowNo = 0;
  for await (const rows of chunks) {
    let xml = '';
    for (const row of rows) {
      rowNo += 1;
      const cells = row.map((cell, index) => cellXml(cell, `${COLUMN_NAMES[index]}${rowNo}`));
      xml += `<row r="${rowNo}">${cells.join('')}</row>`;
    }
    yield xml;
  }
  yield '</sheetData></worksheet>';
}

function relationsXml(targets: [type: string, path: string][]): string {
  const relations = targets.map(
    ([type, path], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relations.join('')}</Relationships>`;
}

const sheetPath = (index: number): string => `worksheets/sheet${index + 1}.xml`;

function partsOf(sheets: Sheet[]): [path: string, xml: string | AsyncIterable<string>][] {
  const targets = sheets.map((_, index): [string, string] => ['worksheet', sheetPath(index)]);
  targets.push(['styles', 'styles.xml']);
  const types = [['sheet.main', 'workbook.xml'], ...targets].map(
    ([type, path]) => `<Override PartName="/xl/${path}" ContentType="${PART_TYPE}.${type}+xml"/>`,
  );
  const tabs = sheets.map(
    ({ name }, index) =>
      `<sheet name="${escaped(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return [
    [
      '[Content_Types].xml',
      `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>${types.join('')}</Types>`,
    ],
    ['_rels/.rels', relationsXml([['officeDocument', 'xl/workbook.xml']])],
    [
      'xl/workbook.xml',
      `<workbook ${MAIN} xmlns:r="${RELATIONS}"><bookViews><workbookView/></bookViews>
<sheets>${tabs.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', relationsXml(targets)],
    ['xl/styles.xml', STYLES],
    ...sheets.map((sheet, index): [string, AsyncIterable<string>] => [
      `xl/${sheetPath(index)}`,
      sheetXml(sheet),
    ]),
  ];
}

/** Reads no further ahead than its own reader has asked for. */
export async function* workbookBytes(sheets: Sheet[]): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  for (const [path, xml] of partsOf(sheets)) {
    const part = new ZipDeflate(path, { level: 1 });
    zip.add(part);
    part.push(strToU8('<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n'));
    for await (const text of typeof xml === 'string' ? [xml] : xml) {
      part.push(strToU8(text));
      yield* ready.splice(0);
    }
    part.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}
