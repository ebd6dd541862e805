import { codeOf } from '../host-error';

const OUTAGE_CODES =
  /^(SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY|NOMEM)|08...$|53...$|57P0.$|58...$|25006$|E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH|NOSPC|DQUOT|FBIG|ROFS|MFILE|IO|STORE)$)/;

// pg gives these no code.
const OUTAGE_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Client (has encountered a connection error|was closed))/;

/** The database or the disk is down or full: the same call may work later. */
export function isOutage(error: unknown): boolean {
  return (
    OUTAGE_CODES.test(codeOf(error)) ||
    (error instanceof Error && OUTAGE_MESSAGES.test(error.message))
  );
}

export function isDiskFull(error: unknown): boolean {
  return /^(SQLITE_FULL|53100|ENOSPC|EDQUOT|EFBIG)$/.test(codeOf(error));
}
