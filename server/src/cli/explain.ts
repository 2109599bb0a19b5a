import { errorCode, isDiskFull } from '#server/db/faults.ts';
import { OperatorError } from '#server/operator-error.ts';

const ADVICE: [codes: RegExp, advice: string][] = [
  [/^EADDRINUSE$/, 'Another program has this port. Stop it, or set PORT.'],
  [/^EADDRNOTAVAIL$/, 'HOST is not an address of this machine.'],
  [/^(EACCES|EPERM|EROFS|SQLITE_(CANTOPEN|READONLY))/, 'This user is not allowed to do that.'],
  [/^(ENOENT|ENOTDIR|EISDIR|EEXIST)$/, 'Check the path.'],
  [/^SQLITE_(CORRUPT|NOTADB)/, 'The database is damaged. Restore a backup into a new DATA_DIR.'],
  [
    /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|ETIMEDOUT)$/,
    'Check the address, and that its server is up.',
  ],
  [/^(28P01|28000|3D000|3F000|42501)$/, 'Check the user, password and database in DATABASE_URL.'],
];

/** Says what to do about an error of the system or the database. Any other is a bug. */
function explain(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  const code = errorCode(error);
  const advice = isDiskFull(error)
    ? 'The disk is full.'
    : ADVICE.find(([codes]) => codes.test(code))?.[1];
  return advice ? `${error.message || code}. ${advice}` : explain(error.cause);
}

export function explainAndExit(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : (explain(error) ?? error));
  process.exit(1);
}
