import type { JsonSchema } from '../support/openapi.ts';

const NESTING_DEPTH = 10_000;
const PLACEHOLDER = '__value__';

const EDGE_CASE_STRINGS = [
  '',
  'a\0b',
  `'"\\%_{}<`,
  'constructor',
  'x'.repeat(9000),
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
  '0000-01-01T00:00:00+23:59',
  '0000-06-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '00000000-0000-0000-0000-000000000000',
];

/** JSON source text, because JSON.stringify cannot produce all of these values. */
export const JSON_VALUES = [
  ...EDGE_CASE_STRINGS.map((value) => JSON.stringify(value)),
  '"a\\ud800b"',
  ...['null', 'true', '[]', '{}', '-1', '0.5', '5e-324', '2147483648', '1e308', '-1e999'],
  '{"a\\u0000":"\\udc00"}',
  `[${Array(5000).fill(0)}]`,
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  '{"a":'.repeat(NESTING_DEPTH) + '0' + '}'.repeat(NESTING_DEPTH),
];

/** Percent-encoded values for path and query parameters, including cursors that are out of range. */
export const URL_VALUES = [
  ...EDGE_CASE_STRINGS.map(encodeURIComponent),
  ...['%ED%A0%80', '%ff', '%', '-1', '0.5', '2147483648', '9'.repeat(30)],
  ...['-9999999999999', '9'.repeat(15)].map((number) => `${number}.${crypto.randomUUID()}`),
  'x'.repeat(20_000),
];

const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const createPart = (parameters: string, content: string) =>
  `--b\r\ncontent-disposition: form-data; ${parameters}\r\n\r\n${content}\r\n`;

export const MALFORMED_BODIES: [contentType: string, payload: string | Buffer][] = [
  ['application/json', '{"a":'],
  ['application/json', '{"__proto__":{"a":1}}'],
  ['application/json', Buffer.from([0xff, 0xfe, 0x00])],
  ['application/json', Buffer.alloc(12 * 1024 * 1024, '[')],
  ['application/xml', '<a/>'],
  [';;', 'a'],
  ['multipart/form-data', 'a'],
  [MULTIPART_TYPE, '--b--\r\n'],
  [MULTIPART_TYPE, createPart('name="file"; filename="a.jpg"', 'truncated')],
  [MULTIPART_TYPE, `${createPart('name="file"; filename="../\0"', '')}--b--`],
  [MULTIPART_TYPE, `${createPart('name="__proto__"', 'a')}--b--`],
  [MULTIPART_TYPE, `${createPart('name="a"', 'a').repeat(5000)}--b--`],
];

/** Returns a plausible value for an optional field that the valid request omits. */
function createSample({ type, format, properties = {}, ...schema }: JsonSchema): unknown {
  if (schema.enum) return schema.enum[0];
  if (format === 'uuid') return crypto.randomUUID();
  if (type === 'array') return [];
  if (type !== 'object') return 'gullfoss';
  const entries = Object.entries(properties).map(([key, child]) => [key, createSample(child)]);
  return Object.fromEntries(entries);
}

interface BodyField {
  path: string;
  schema: JsonSchema;
  /** The valid body, with PLACEHOLDER as the value of this field. */
  template: unknown;
}

/** Lists the body itself and every nested field that occurs in `schema` or in `value`. */
export function listBodyFields(schema: JsonSchema, value: unknown, path = 'body'): BodyField[] {
  if (schema.oneOf) {
    return schema.oneOf.flatMap((variant) => listBodyFields(variant, createSample(variant), path));
  }
  const fields: BodyField[] = [{ path, schema, template: PLACEHOLDER }];
  if (Array.isArray(value)) {
    const { items = {} } = schema;
    for (const item of value.length > 0 ? value : [createSample(items)]) {
      const children = listBodyFields(items, item, `${path}[]`);
      fields.push(...children.map((child) => ({ ...child, template: [child.template] })));
    }
  } else if (value?.constructor === Object) {
    const record = value as Record<string, unknown>;
    for (const key of Object.keys({ ...schema.properties, ...record })) {
      const property = schema.properties?.[key] ?? {};
      const children = listBodyFields(
        property,
        record[key] ?? createSample(property),
        `${path}.${key}`
      );
      fields.push(
        ...children.map((child) => ({ ...child, template: { ...record, [key]: child.template } }))
      );
    }
  }
  return fields;
}

export function fillTemplate({ template }: BodyField, json: string) {
  return JSON.stringify(template).replace(`"${PLACEHOLDER}"`, json);
}

/** Checks the top level of `json` only, so false does not imply that it is valid. */
export function violatesSchema(schema: JsonSchema, json: string) {
  const { type, minimum = -Infinity, maximum = Infinity, pattern = '' } = schema;
  const value = JSON.parse(json);
  if (!type) return false;
  if (value === null) return !schema.nullable;
  if (schema.enum) return !schema.enum.includes(value);
  if (Array.isArray(value)) return type !== 'array' || value.length > (schema.maxItems ?? Infinity);
  if (typeof value !== type.replace('integer', 'number')) return true;
  if (typeof value === 'number') return value < minimum || value > maximum;
  if (typeof value !== 'string') return false;
  return value.length > (schema.maxLength ?? Infinity) || !new RegExp(pattern).test(value);
}
