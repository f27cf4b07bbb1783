import { and, Column, is, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { getSectionLetter, splitSearchWords } from '@/lib/text-keys';
import { forEachInSlices } from '@/lib/time-slicing';
import type { Orm } from '../database';
import type { ListSection, ListSummary } from '../library.types';

// Lists travel as one JSON parameter. That avoids SQLite's parameter limit, and on Hermes one
// native `JSON.stringify` costs far less than binding each value through Drizzle.

/** Drizzle omits a negative LIMIT, and SQLite accepts OFFSET only after one. */
export const NO_LIMIT = Number.MAX_SAFE_INTEGER;

/** Later words are ignored, which keeps pasted text within SQLite's expression depth. */
const MAX_SEARCH_WORD_COUNT = 32;

export function isInList(column: SQLWrapper, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/**
 * Builds a row as JSON text. `JSON.parse` then creates the object natively, whereas Drizzle maps
 * each column in JavaScript, which takes 0.1 ms for a track without a JIT.
 */
export function createJsonObject(fields: Record<string, Column | SQL>): SQL<string> {
  const entries = Object.entries(fields).map(([name, field]) => {
    const isBoolean = is(field, Column) && field.dataType === 'boolean';
    const value = isBoolean ? sql`json(iif(${field}, 'true', 'false'))` : field;
    return sql`${sql.raw(`'${name}'`)}, ${value}`;
  });
  return sql<string>`json_object(${sql.join(entries, sql`, `)})`;
}

/** Parses rows whose only column is from `createJsonObject`, without blocking on a long list. */
export async function parseJsonRows<Row>(jsonRows: unknown[][]): Promise<Row[]> {
  const rows: Row[] = [];
  await forEachInSlices(jsonRows, (jsonRow) => rows.push(JSON.parse(jsonRow[0] as string) as Row));
  return rows;
}

export function matchesSearch(searchColumn: SQLWrapper, search = ''): SQL | undefined {
  const words = splitSearchWords(search).slice(0, MAX_SEARCH_WORD_COUNT);
  return and(...words.map((word) => sql`instr(${searchColumn}, ${word}) > 0`));
}

export function getInitial(sortKeyColumn: SQLWrapper): SQL<string> {
  return sql<string>`substr(${sortKeyColumn}, 1, 1)`;
}

/** `groups` holds the row count of each sort key initial, in list order. */
export function summarizeGroups(groups: { initial: string; rowCount: number }[]): ListSummary {
  const sections: ListSection[] = [];
  let rowCount = 0;
  for (const group of groups) {
    sections.push({ letter: getSectionLetter(group.initial), startIndex: rowCount });
    rowCount += group.rowCount;
  }
  return { rowCount, sections };
}

/**
 * Defines `jsonRows`, a table with each of `rows` in its `value` column. Reading the fields straight
 * from `json_each` takes three times as long, because it renders the row as text for each field.
 */
export function withJsonRows(rows: object[]): SQL {
  return sql`with jsonRows as materialized (
    select jsonb(value) as value from json_each(${JSON.stringify(rows)}))`;
}

/**
 * Inserts `rows`, which all have the same keys. On a primary key conflict it updates the columns
 * that the rows have, except `preservedColumns`.
 */
export async function upsertRows<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  rows: Table['$inferInsert'][],
  preservedColumns: (keyof Table['$inferInsert'])[] = [],
): Promise<void> {
  if (rows[0] === undefined) return;
  const columns = Object.keys(rows[0]);
  const columnList = columns.map((column) => `"${column}"`).join();
  const valueList = columns.map((column) => `value ->> '${column}'`).join();
  const assignmentList = columns
    .filter((column) => column !== 'id' && !preservedColumns.includes(column))
    .map((column) => `"${column}" = excluded."${column}"`)
    .join();
  // Without the WHERE clause, SQLite would parse ON CONFLICT as a join constraint.
  await orm.run(sql`
    ${withJsonRows(rows)}
    insert into ${table} (${sql.raw(columnList)})
    select ${sql.raw(valueList)} from jsonRows where true
    on conflict do update set ${sql.raw(assignmentList)}`);
}
