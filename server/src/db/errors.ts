import { hasErrorCode } from '../error-code.js';

export function isRowPolicyViolation(error: unknown): boolean {
  return hasErrorCode(error, /^SQLITE_CONSTRAINT_TRIGGER$/);
}

export function isUniqueViolation(error: unknown): boolean {
  return hasErrorCode(error, /^SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY)$/);
}

export function isDatabaseBusy(error: unknown): boolean {
  return hasErrorCode(error, /^SQLITE_BUSY/);
}

/** Matches a full or failing disk, and a database that another process keeps locked. */
export function isStorageFailure(error: unknown): boolean {
  return (
    isDatabaseBusy(error) ||
    hasErrorCode(error, /^SQLITE_(FULL|IOERR|READONLY|CANTOPEN)/) ||
    hasErrorCode(error, /^(ENOSPC|EDQUOT|EFBIG|EROFS|EIO)$/)
  );
}
