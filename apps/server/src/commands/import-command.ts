import { readFile, stat } from 'node:fs/promises';

import {
  DATE_ORDERS,
  type DateOrder,
  formatImportCounts,
  IMPORT_KINDS,
  type ImportKind,
  type ImportProgress,
  type ImportReport,
  type InvalidImportRow,
} from '@combat/contract/admin';
import { formatCount } from '@combat/domain';
import { Argument, type Command, InvalidArgumentError, Option } from 'commander';
import { capitalize } from 'es-toolkit';

import { importRows, readImportFile } from '../use-cases/import-rows';
import { withDatabase } from './command-database';

const MAX_FILE_MEGABYTES = 100;
const MAX_ROW_COUNT = 2_000_000;

/** A log gets a line at each multiple of this; a terminal rewrites one line. */
const LOGGED_PROGRESS_PERCENT = 50;

interface CommandOptions {
  map?: Record<string, string | null>;
  dateOrder?: DateOrder;
  skipInvalid?: true;
  dryRun?: true;
}

export function registerImportCommand(program: Command): void {
  program
    .command('import')
    .description('import a CSV, xlsx or GeoNames file in one transaction')
    .addArgument(new Argument('<kind>').choices(IMPORT_KINDS))
    .argument('<file>', `path of a file of at most ${MAX_FILE_MEGABYTES} MB`)
    .option(
      '--map <field=COLUMN>',
      'read a field from this column, or from none if empty (repeatable)',
      parseMapping,
    )
    .addOption(
      new Option('--date-order <order>', 'order of dates such as 03/04/2025').choices(DATE_ORDERS),
    )
    .option('--skip-invalid', 'import the valid rows when others are invalid')
    .option('--dry-run', 'print the report and save nothing')
    .action(importFile);
}

function parseMapping(value: string, mappings: CommandOptions['map']): CommandOptions['map'] {
  const [, field, header] = /^(\w+)=(.*)$/.exec(value) ?? [];
  if (!field) throw new InvalidArgumentError('Expected field=COLUMN.');
  return { ...mappings, [field]: header || null };
}

async function importFile(
  kind: ImportKind,
  filePath: string,
  options: CommandOptions,
): Promise<void> {
  const { map: columns = {}, dateOrder = null, skipInvalid = false, dryRun = false } = options;
  const file = await readImportFile(await readContent(filePath), {
    kind,
    columns,
    maxRowCount: MAX_ROW_COUNT,
  });
  const usedIndexes = Object.values(file.columnIndexes);
  const ignoredHeaders = file.headers.filter(
    (header, index) => header && !usedIndexes.includes(index),
  );
  console.log(`Read ${formatCount(file.rows.length, 'row')}.`);
  if (ignoredHeaders.length > 0)
    console.log(`Columns without a field: ${ignoredHeaders.join(', ')}`);

  await withDatabase(async (database) => {
    const report = await importRows(database, file, {
      dateOrder,
      fighterChoices: [],
      skipsInvalidRows: skipInvalid,
      isDryRun: dryRun,
      onProgress: printProgress,
    });
    for (const row of report.invalidRows) console.log(formatInvalidRow(row));
    if (report.invalidCount === 0 || skipInvalid) return printSummary(kind, report);
    console.error(
      `Nothing was saved: ${formatCount(report.invalidCount, 'row is', 'rows are')} invalid. Correct the file, or add --skip-invalid.`,
    );
    // process.exit() could cut off a long report that is written to a pipe.
    process.exitCode = 1;
  });
}

async function readContent(filePath: string): Promise<Buffer> {
  try {
    const { size } = await stat(filePath);
    if (size <= MAX_FILE_MEGABYTES * 1024 ** 2) return await readFile(filePath);
  } catch (cause) {
    throw new Error(`file: Cannot read ${filePath}`, { cause });
  }
  throw new Error(`file: The limit is ${MAX_FILE_MEGABYTES} MB. Split the file.`);
}

function printProgress({ phase, percent }: ImportProgress): void {
  const text = `${capitalize(phase)}: ${percent}%`;
  if (process.stderr.isTTY) process.stderr.write(`\r${text}${percent === 100 ? '\n' : ''}`);
  else if (percent % LOGGED_PROGRESS_PERCENT === 0) console.error(text);
}

function formatInvalidRow({ line, column, field, cause }: InvalidImportRow): string {
  if (column === null) return `Invalid row at line ${line}: ${cause}`;
  return `Invalid row at line ${line}, column ${column}${column === field ? '' : ` (${field})`}: ${cause}`;
}

function printSummary(kind: ImportKind, report: ImportReport): void {
  for (const addition of report.additions) {
    console.log(
      `New ${addition.kind} named by rows (${addition.names.length}): ${addition.names.join('; ')}`,
    );
  }
  console.log(`${capitalize(kind)}: ${formatImportCounts(report)}.`);
  if (!report.isSaved) console.log('This was a dry run: nothing was saved.');
}
