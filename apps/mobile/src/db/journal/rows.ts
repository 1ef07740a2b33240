import type { LocalDate } from '@catkin/core/dates';
import { z, type ZodType } from 'zod';

import type { SqliteConnection, SqlValue } from '../../platform/storage';

/** Both dates are included. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const ALL_DATES: DateRange = { startDate: '0000-01-01', endDate: '9999-12-31' };

/** Bounds a statement's parameter count and the number of calls into native code. */
const ROWS_PER_STATEMENT = 100;

/** Decodes a TEXT column that holds JSON. Malformed text throws. */
export const jsonColumnSchema = z.string().transform((text): unknown => JSON.parse(text));

/** Rejects when any row fails `rowSchema`. */
export async function selectRows<Row>(
  sql: SqliteConnection,
  rowSchema: ZodType<Row>,
  query: string,
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  return (await sql.getAll(query, parameters)).map((row) => rowSchema.parse(row));
}

/** Inserts each entity, or replaces the row with its primary key. `toRow` maps columns to values. */
export async function upsertRows<Entity>(
  sql: SqliteConnection,
  table: string,
  entities: readonly Entity[],
  toRow: (entity: Entity) => Record<string, SqlValue>,
): Promise<void> {
  for (let index = 0; index < entities.length; index += ROWS_PER_STATEMENT) {
    const rows = entities.slice(index, index + ROWS_PER_STATEMENT).map(toRow);
    const columns = Object.keys(rows[0] ?? {});
    const placeholders = `(${columns.map(() => '?').join()})`;
    await sql.run(
      `INSERT OR REPLACE INTO ${table} (${columns.join()})
       VALUES ${rows.map(() => placeholders).join()}`,
      rows.flatMap((row) => Object.values(row)),
    );
  }
}
