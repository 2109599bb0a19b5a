/** The `code` that Node, SQLite and PostgreSQL put on their errors. */
export const errorCode = (error: unknown) =>
  typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';

export const isDiskFull = (error: unknown) =>
  ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', '53100'].includes(errorCode(error));

/** PostgreSQL refuses a number too large for its column, such as one from another list's cursor. */
export const isOutOfRange = (error: unknown) => errorCode(error) === '22003';

/** What the row refers to, such as a member or a sign-in, was deleted while the request ran. */
export const isOrphan = (error: unknown) =>
  ['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY'].includes(errorCode(error));

const OUTAGE_CODES = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|SQLITE_(BUSY|IOERR)|08|53|57P)/;
/** The pg driver gives these no code. */
const OUTAGE_MESSAGES = /Connection terminated|connection error|timeout exceeded/;

/** The database is away or busy: the same request may work later. */
export const isOutage = (error: Error) =>
  OUTAGE_CODES.test(errorCode(error)) || OUTAGE_MESSAGES.test(error.message);
