import type { Database } from '../database/connection';

/** The log outlives deleted accounts, so it holds user ids and no personal data or codes. */
const PERSONAL_FIELDS = new Set(['email', 'displayName', 'code']);
const MAX_STRING_LENGTH = 200;

export interface AuditRecord {
  /** Null for the command line. */
  actorId: string | null;
  action: string;
  route: string;
  targetId?: string;
  details?: unknown;
}

export async function writeAuditEntry(
  transaction: Database,
  { details = {}, ...record }: AuditRecord,
): Promise<void> {
  await transaction
    .insertInto('auditEntries')
    .values({ ...record, details: JSON.stringify(details, summarizeValue), createdAt: new Date() })
    .execute();
}

function summarizeValue(key: string, value: unknown): unknown {
  if (PERSONAL_FIELDS.has(key)) return undefined;
  return typeof value === 'string' && value.length > MAX_STRING_LENGTH
    ? `${Array.from(value).slice(0, MAX_STRING_LENGTH).join('')}…`
    : value;
}
