import * as fc from 'fast-check';
import { z } from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;
type Path = (string | number)[];

/** Text that is only text, and that something along the way might take for more. */
export const AWKWARD_TEXTS = [
  '<img src=x onerror=alert(1)>&amp;',
  `Robert'); drop table members;--"`,
  'one\r\nBcc: two@example.org\n\tthree',
  '👩‍👩‍👧‍👦🇫🇷 e\u0301',
  'مرحبا שלום \u202Egnp.exe',
  '{{name}} ${1} $& %s %_ \\ =1+1',
];

const WRONG_TYPES = [undefined, null, true, 0.5, '', 'text', [], [[]], { toString: 1 }];
const ODD_STRINGS = [
  ' ',
  '\0',
  '\ud800',
  '__proto__',
  '../../x',
  '%',
  'x'.repeat(3000),
  `e${'\u0301'.repeat(1500)}`,
];
const ODD_BY_FORMAT: Record<string, string[]> = {
  date: ['0000-01-01', '9999-12-31', '2027-02-30'],
  'date-time': [
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59.999999-23:59',
    '1970-01-01T00:00:00Z',
    '2027-03-01T24:00:60Z',
  ],
  uuid: ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
};

/** Values at and just past what a field's schema allows. */
function edgesOf(
  { type, format, enum: choices, minimum, maximum, maxItems }: Schema,
  valid: unknown,
) {
  if (choices) return [...choices.slice(0, 6), 'constructor'];
  if (type === 'string') return ODD_BY_FORMAT[format ?? ''] ?? [...ODD_STRINGS, ...AWKWARD_TEXTS];
  if (type === 'array' && Array.isArray(valid)) {
    return [maxItems ?? 1000, (maxItems ?? 1000) + 1].map((length) =>
      Array<unknown>(length).fill(valid[0]),
    );
  }
  if (type !== 'number' && type !== 'integer') return [];
  const bounds = [minimum, maximum].flatMap((bound) =>
    bound === undefined ? [] : [bound - 1, bound, bound + 1],
  );
  return [...bounds, 0, 5e-324, 2 ** 31, 1e308];
}

function* fieldsOf(schema: Schema, path: Path): Generator<[Path, Schema]> {
  const [main = schema] = schema.anyOf ?? schema.oneOf ?? [];
  yield [path, main];
  for (const [name, field] of Object.entries(main.properties ?? {}))
    yield* fieldsOf(field as Schema, [...path, name]);
  if (main.items) yield* fieldsOf(main.items as Schema, [...path, 0]);
}

const child = (value: unknown, step: Path[number]) =>
  (value as Record<string, unknown> | undefined)?.[step];

function replace(whole: unknown, [step, ...rest]: Path, value: unknown): unknown {
  if (step === undefined) return value;
  const part = replace(child(whole, step), rest, value);
  return typeof step === 'number' ? [part] : { ...(whole as object), [step]: part };
}

const sample = <Value>(from: fc.Arbitrary<Value>, seed: number, numRuns: number) =>
  fc.sample(from, { seed, numRuns });

/** Copies of a valid value, each with one of its schema's fields spoiled. */
export async function spoil(type: z.ZodType, valid: unknown, seed: number) {
  const spoiled: unknown[] = [];
  for (const [path, schema] of fieldsOf(z.toJSONSchema(type, { unrepresentable: 'any' }), [])) {
    const values = [
      ...edgesOf(schema, path.reduce(child, valid)),
      ...WRONG_TYPES,
      ...(await sample(fc.jsonValue({ maxDepth: 2 }), seed + spoiled.length, 1)),
      ...(await sample(fc.string({ unit: 'binary' }), seed + spoiled.length, 1)),
    ];
    spoiled.push(...values.map((value) => replace(valid, path, value)));
  }
  return spoiled;
}

const json = (bytes: string | Uint8Array<ArrayBuffer>) => ({ bytes, type: 'application/json' });

/** Bodies that are wrong before any schema is asked. */
export const BROKEN_BODIES = [
  json('{"cut": "sho'),
  json(''),
  json('{"__proto__": {"moderator": true}}'),
  json('['.repeat(8000) + ']'.repeat(8000)),
  json(Uint8Array.of(0xff, 0xd8, 0xff, 0)),
  { bytes: 'a=1', type: 'application/x-www-form-urlencoded' },
  { bytes: '<svg xmlns="http://www.w3.org/2000/svg"/>', type: ';;' },
];
