import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';
import { errors, refusal, type ErrorCode } from '#core/contract/errors.ts';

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

/** Compiled at first use, so that routes nobody calls cost no start-up time or memory. */
function lazily(schema: z.ZodType) {
  let compiled: z.ZodType | undefined;
  return () => (compiled ??= z.compile(schema));
}

/** `?day=` says no more than leaving `day` out. */
const withoutBlanks = (query: object) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> = ({ schema, httpPart }) => {
  const compiled = lazily(schema);
  return (data: object | null) => {
    const given = data ?? {};
    const result = compiled().safeParse(httpPart === 'querystring' ? withoutBlanks(given) : given);
    return result.success ? { value: result.data } : { error: invalid(result.error) };
  };
};

type Answer = Record<string, unknown>;

/** Parsing an answer drops every field that its schema does not name. */
function jsonWriter(schema: z.ZodType) {
  const compiled = lazily(schema);
  return (data: unknown) => JSON.stringify(compiled().parse(data));
}

/** A frozen item is one that many answers share, so it is filtered and written only once. */
function listWriter(item: z.ZodType) {
  const write = jsonWriter(item);
  const written = new WeakMap<object, string>();
  function writeAndKeep(one: object) {
    const text = write(one);
    if (Object.isFrozen(one)) written.set(one, text);
    return text;
  }
  return (list: unknown) =>
    `[${(list as object[]).map((one) => written.get(one) ?? writeAndKeep(one)).join()}]`;
}

const fieldWriter = (field: z.ZodType) =>
  field instanceof z.ZodArray && field.element instanceof z.ZodObject
    ? listWriter(field.element)
    : jsonWriter(field);

function fieldByField({ shape }: z.ZodObject<Record<string, z.ZodType>>) {
  const fields = Object.entries(shape).map(([name, field]) => ({
    name,
    write: fieldWriter(field),
  }));
  return (data: Answer) => {
    const given = fields.filter(({ name }) => data[name] !== undefined);
    return `{${given.map(({ name, write }) => `"${name}":${write(data[name])}`).join()}}`;
  };
}

const isShared = (item: unknown) => item instanceof Object && Object.isFrozen(item);
const sharesItems = (data: Answer) =>
  Object.values(data).some((field) => Array.isArray(field) && field.some(isShared));

export const serializerCompiler: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const whole = jsonWriter(schema);
  let inParts: ((data: Answer) => string) | undefined;
  return (data: Answer) =>
    sharesItems(data) && schema instanceof z.ZodObject
      ? (inParts ??= fieldByField(schema))(data)
      : whole(data);
};
