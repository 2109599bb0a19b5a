import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';
import { compileLazily } from './compile-lazily.ts';

type Answer = Record<string, unknown>;

/** Parsing an answer drops every field that its schema does not name. */
function jsonWriter(schema: z.ZodType) {
  const compiled = compileLazily(schema);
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
