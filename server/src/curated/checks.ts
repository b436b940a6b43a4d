import { LANGUAGES } from '@varda/core/language';
import { sql, type Column, type SQL } from 'drizzle-orm';

// Predicates for the CHECK constraints of tables that curators edit with plain SQL.

/** DDL accepts no bind parameters. `values` must be compile-time constants. */
function toSqlLiterals(values: readonly string[]): SQL {
  return sql.raw(values.map((value) => `'${value}'`).join(', '));
}

export function isOneOf(column: Column, values: readonly string[]): SQL {
  return sql`${column} in (${toSqlLiterals(values)})`;
}

/** A one-dimensional array without null or empty elements. */
export function isTextArray(column: Column): SQL {
  return sql`array_position(${column}, null) is null and '' <> all(${column})`;
}

export function isArrayOf(column: Column, values: readonly string[]): SQL {
  return sql`${isTextArray(column)} and ${column} <@ array[${toSqlLiterals(values)}]`;
}

/** A JSON object with the key `en`, only keys in `LANGUAGES`, and non-blank string values. */
export function isLocalText(column: Column): SQL {
  const hasEnglish = sql`jsonb_typeof(${column}) = 'object' and ${column} ? 'en'`;
  const hasKnownKeys = sql`${column} - array[${toSqlLiterals(LANGUAGES)}] = '{}'`;
  const hasInvalidValue = sql`${column} @? 'strict $.* ? (@.type() != "string" || @ like_regex "^[[:space:]]*$")'`;
  return sql`${hasEnglish} and ${hasKnownKeys} and not ${hasInvalidValue}`;
}
