import { SECOND } from '#core/time.ts';

export type Progress = (text: string) => void;

const CLEAR_LINE = '\r\x1b[K';

/** Shows progress on one line of a terminal, and as an occasional line in a log. */
export async function withProgress<T>(work: (progress: Progress) => Promise<T>): Promise<T> {
  const { stderr } = process;
  let nextAt = Date.now() + SECOND / 2;
  try {
    return await work((text) => {
      if (Date.now() < nextAt) return;
      nextAt = Date.now() + (stderr.isTTY ? SECOND / 10 : 2 * SECOND);
      stderr.write(stderr.isTTY ? CLEAR_LINE + text : `${text}\n`);
    });
  } finally {
    if (stderr.isTTY) stderr.write(CLEAR_LINE);
  }
}
