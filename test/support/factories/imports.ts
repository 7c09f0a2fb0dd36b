import type { ImportKind, ImportOptions } from '@combat/contract/admin';
import {
  type ImportRequest,
  importRows,
  readImportFile,
} from '@combat/server/use-cases/import-rows';
import { strToU8, zipSync } from 'fflate';

import type { TestServer } from '../test-server';

type TestImportOptions = Partial<ImportOptions & ImportRequest>;

/** Imports a file, given as its lines or its bytes, and returns the report. */
export async function importFile(
  server: TestServer,
  kind: ImportKind,
  content: string[] | Buffer,
  { columns = {}, ...options }: TestImportOptions = {},
) {
  const bytes = Array.isArray(content) ? Buffer.from(content.join('\n')) : content;
  const file = await readImportFile(bytes, { kind, columns, maxRowCount: 200_000 });
  const report = await importRows(server.database, file, {
    dateOrder: null,
    fighterChoices: [],
    skipsInvalidRows: false,
    isDryRun: false,
    ...options,
  });
  await server.context.changes.flush();
  return report;
}

interface GeoNamesPosition {
  countryCode: string;
  lat: number;
  lng: number;
}

/** A line of a GeoNames city file. `names` are the name and its alternates. */
export function formatCityLine(
  id: number,
  names: string[],
  {
    countryCode,
    lat,
    lng,
    region = '',
    population = 5000,
  }: GeoNamesPosition & { region?: string; population?: number },
) {
  const [name, ...alternateNames] = names;
  return `${id}\t${name}\t\t${alternateNames.join()}\t${lat}\t${lng}\tP\tPPL\t${countryCode}\t\t${region}\t\t\t\t${population}\t\t0\tUTC\t2024-01-01`;
}

/** A line of a GeoNames postcode file. */
export function formatPostcodeLine(
  postcode: string,
  placeName: string,
  { countryCode, lat, lng }: GeoNamesPosition,
) {
  return `${countryCode}\t${postcode}\t${placeName}\t\t\t\t\t\t\t${lat}\t${lng}\t4`;
}

/** A workbook with one sheet. `rowsXml` is the content of `<sheetData>`; style 1 is a date. */
export function createWorkbook(rowsXml: string) {
  const namespace = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return Buffer.from(
    zipSync({
      'xl/workbook.xml': strToU8(
        `<workbook xmlns:r="${namespace}"><sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets></workbook>`,
      ),
      'xl/_rels/workbook.xml.rels': strToU8(
        `<Relationships>
          <Relationship Id="rId1" Type="${namespace}/worksheet" Target="worksheets/sheet1.xml"/>
          <Relationship Id="rId2" Type="${namespace}/styles" Target="styles.xml"/>
        </Relationships>`,
      ),
      'xl/styles.xml': strToU8(
        '<styleSheet><cellXfs count="2"><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
      ),
      'xl/worksheets/sheet1.xml': strToU8(
        `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
      ),
    }),
  );
}

/** `{ days }` is a cell with a date format, in days since 30 December 1899. */
export function formatSheetRows(rows: (string | number | { days: number })[][]) {
  return rows
    .map((values, rowIndex) => {
      const cells = values.map((value, columnIndex) => {
        const address = `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;
        if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
        if (typeof value === 'object') return `<c r="${address}" s="1"><v>${value.days}</v></c>`;
        return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
      });
      return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
    })
    .join('');
}
