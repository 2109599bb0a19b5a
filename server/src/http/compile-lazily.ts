import { z } from 'zod';

/** Compiled at first use, so that routes nobody calls cost no start-up time or memory. */
export function compileLazily(schema: z.ZodType) {
  let compiled: z.ZodType | undefined;
  return () => (compiled ??= z.compile(schema));
}
