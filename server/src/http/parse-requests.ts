import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { errors, refusal, type ErrorCode } from '#core/contract/errors.ts';
import { compileLazily } from './compile-lazily.ts';

const MOST_FIELDS_NAMED = 20;

function codeOf(issue: z.core.$ZodIssue): ErrorCode {
  if (Object.hasOwn(errors, issue.message)) return issue.message as ErrorCode;
  if (issue.code === 'too_big' && issue.origin === 'string') return 'too_long';
  if (issue.code === 'too_big' && issue.origin === 'array') return 'too_many';
  if (issue.code === 'too_big' || issue.code === 'too_small') return 'out_of_range';
  return issue.message.endsWith('received undefined') ? 'required' : 'invalid';
}

function invalid({ issues }: z.ZodError) {
  const problems = issues.slice(0, MOST_FIELDS_NAMED).map((issue) => {
    const code = codeOf(issue);
    const why = code === issue.message ? errors[code][1] : issue.message;
    return {
      field: String(issue.path[0] ?? 'body'),
      code,
      text: `${issue.path.join('.') || 'body'}: ${why}`,
    };
  });
  return refusal('invalid', {
    message: problems.map(({ text }) => text).join('; '),
    fields: Object.fromEntries(problems.reverse().map(({ field, code }) => [field, code])),
  });
}

/** `?day=` says no more than leaving `day` out. */
const withoutBlanks = (query: object) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> = ({ schema, httpPart }) => {
  const compiled = compileLazily(schema);
  return (data: object | null) => {
    const given = data ?? {};
    const result = compiled().safeParse(httpPart === 'querystring' ? withoutBlanks(given) : given);
    return result.success ? { value: result.data } : { error: invalid(result.error) };
  };
};
