import { pino, stdTimeFunctions, type DestinationStream } from 'pino';
import type { Settings } from '#server/settings.ts';

/** Only these fields: drivers hang rows, parameters and whole requests on their errors. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, code, message, stack, cause } = error as NodeJS.ErrnoException;
  return { type: name, code, message, stack, cause: cause ? describeError(cause) : undefined };
}

/** One JSON object a line, on standard output unless given somewhere else. */
export const createLogger = (settings: Settings, destination: DestinationStream = process.stdout) =>
  pino(
    {
      level: settings.LOG_LEVEL,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: describeError },
    },
    destination,
  );
