import { mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createWorkbook, formatSheetRows } from '../../../../../../test/support/factories/imports';
import { readImportFile } from './import-file';
import { normalizeCell } from './source-row';

const EXPECTED_RECORDS = [
  { name: 'Jiří Novák', weightClass: 'Heavyweight', height: '1,91' },
  { name: 'Ana Souza', weightClass: 'Flyweight', height: `5' 5"` },
];
const CLEAN_CSV = `name,weightClass,height\nJiří Novák,Heavyweight,"1,91"\nAna Souza,Flyweight,"5' 5"""\n`;
const SEMICOLON_CSV = `name;weightClass;height\nJiří Novák;Heavyweight;1,91\nAna Souza;Flyweight;5' 5"`;

function readFighterFile(content: string | Buffer, columns: Record<string, string | null> = {}) {
  return readImportFile(Buffer.from(content), { kind: 'fighters', columns, maxRowCount: 1000 });
}

test.each(
  Object.entries({
    commas: CLEAN_CSV,
    'semicolons and decimal commas': SEMICOLON_CSV,
    tabs: SEMICOLON_CSV.replaceAll(';', '\t'),
    'a byte-order mark and CRLF': `\uFEFF${CLEAN_CSV.replaceAll('\n', '\r\n')}`,
    'decomposed accents and non-breaking spaces': CLEAN_CSV.normalize('NFD').replaceAll(
      ' ',
      '\u00A0',
    ),
    'other header spellings': CLEAN_CSV.replace('name,weightClass', ' NAME ,Weight_class'),
    'a title and empty rows': `Roster, March, 2025\n;;\n${SEMICOLON_CSV.replaceAll('\n', '\n\n;;\n')}`,
    'a repeated header': CLEAN_CSV.replace('Ana', 'name,weightClass,height\nAna'),
    'the xlsx format': createWorkbook(
      formatSheetRows([
        ['Roster'],
        [],
        ['Name', 'Weight class', 'Height'],
        ...EXPECTED_RECORDS.map(Object.values),
      ]),
    ),
  }),
)('a file with %s gives the same records', async (_description, content) => {
  const { rows, columnIndexes } = await readFighterFile(content);

  const records = rows.map(({ cells }) =>
    mapValues(columnIndexes, (index) => normalizeCell(cells[index])),
  );
  expect(records).toEqual(EXPECTED_RECORDS);
});

test('a row has the number of the line on which it starts', async () => {
  const { rows } = await readFighterFile(
    'Roster\r\n\r\nname,nickname\r\nAna,"The\r\nLioness"\r\n\r\nJiří,',
  );

  expect(rows.map((row) => row.line)).toEqual([4, 7]);
});

test('formatted empty cells and rows do not count towards the limits', async () => {
  const emptyRows = '<row r="3"><c r="XFD3" s="1"/></row><row r="1048576" ht="12.8"/>';

  const { rows } = await readFighterFile(
    createWorkbook(formatSheetRows([['name'], ['Ana']]) + emptyRows),
  );

  expect(rows).toEqual([{ line: 2, cells: ['Ana'] }]);
});

test('a cell with a formula error is not read as empty', async () => {
  const errorRow = '<row r="2"><c r="A2" t="e"><v>#REF!</v></c></row>';

  const { rows } = await readFighterFile(createWorkbook(formatSheetRows([['name']]) + errorRow));

  expect(rows).toEqual([{ line: 2, cells: ['#REF!'] }]);
});

test('the dates, times and numbers of a workbook become text', async () => {
  const values = [{ days: 43722 }, { days: 43722.895833333 }, { days: 0.190972222 }, 1.8];
  const { rows } = await readFighterFile(createWorkbook(formatSheetRows([['name'], values])));

  expect(rows[0].cells).toEqual(['2019-09-14', '2019-09-14 21:30:00', '04:35:00', '1.8']);
});

test.each<[string, () => string | Buffer, string]>([
  ['Latin-1 text', () => Buffer.from('name\nJosé', 'latin1'), 'UTF-8'],
  ['UTF-16 text', () => Buffer.from('name\nAna', 'utf16le'), 'UTF-8'],
  ['an unclosed quotation mark', () => 'name\nAna\n"Jiří\nTom', 'line 3'],
  ['only blank lines', () => '\n \n', 'empty'],
  ['two columns for one field', () => 'name,Name\nAna,Tom', 'Several columns'],
  ['too many rows', () => 'name\n'.padEnd(3000, 'A\n'), '1,000 rows'],
  [
    'a truncated workbook',
    () => createWorkbook(formatSheetRows([['name']])).subarray(0, 100),
    'not a readable xlsx',
  ],
  ['a workbook that unpacks to 60 MB', () => createWorkbook(' '.repeat(60 * 1024 ** 2)), '50 MB'],
  ['a sheet with a distant row', () => createWorkbook('<row r="2000000000"/>'), '1,000 rows'],
  [
    'a sheet with a distant cell',
    () => createWorkbook('<row r="999"><c r="XFD999"><v>1</v></c></row>'),
    '10,000,000 cells',
  ],
])('a file with %s is refused with its cause', async (_description, createContent, cause) => {
  await expect(readFighterFile(createContent())).rejects.toThrow(cause);
});

test('a mapping overrides or removes the column of that name, and a wrong one is named', async () => {
  const csv = 'name,Full Name,stance\nAna,Ana Souza,Switch';

  const { columnIndexes } = await readFighterFile(csv, { name: 'FULL NAME', stance: null });

  expect(columnIndexes).toEqual({ name: 1 });
  await expect(readFighterFile(csv, { name: 'Fighter' })).rejects.toThrow('no column "Fighter"');
  await expect(readFighterFile(csv, { age: 'name' })).rejects.toThrow('"age" is not a field');
});
