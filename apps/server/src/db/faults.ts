// Codes of the file system, SQLite and PostgreSQL.
const DISK_FULL = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|53100)$/;
const DAMAGE = /^(SQLITE_(CORRUPT|NOTADB)|XX00[12])/;
const OUTAGE =
  /^(ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|EIO|EROFS|EMFILE|SQLITE_(BUSY|IOERR|CANTOPEN|READONLY)|(08|25006|25P03|40|53|55P03|57|58)\w*$)/;
// The pg client gives these no code.
const CONNECTION_LOST = /^(Connection terminated|timeout exceeded when|Client .* not queryable)/;

function codeOf(error: unknown): string {
  return (error as NodeJS.ErrnoException).code ?? '';
}

export function isDiskFull(error: unknown): boolean {
  return DISK_FULL.test(codeOf(error));
}

export function isDamage(error: unknown): boolean {
  return DAMAGE.test(codeOf(error));
}

/** The database or the disk cannot be used just now. */
export function isOutage(error: Error): boolean {
  return OUTAGE.test(codeOf(error)) || CONNECTION_LOST.test(error.message);
}
