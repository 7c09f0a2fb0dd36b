import { Readable } from 'node:stream';

import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's own pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@\t\r]/;

type RowBatches = Iterable<unknown[][]> | AsyncIterable<unknown[][]>;

/** Sends a download in which no cell can run as a spreadsheet formula. `fileName` must be ASCII. */
export function sendCsv(
  reply: FastifyReply,
  fileName: string,
  header: string[],
  batches: RowBatches,
): FastifyReply {
  return reply
    .type('text/csv; charset=utf-8')
    .header('cache-control', 'no-store')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(Readable.from(formatCsv(header, batches)));
}

async function* formatCsv(header: string[], batches: RowBatches): AsyncIterable<string> {
  yield BYTE_ORDER_MARK + Papa.unparse([header]);
  for await (const rows of batches) {
    if (rows.length > 0) yield `\r\n${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}`;
  }
}
