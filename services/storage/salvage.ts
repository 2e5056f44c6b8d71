import type { SQLiteDatabase } from 'expo-sqlite';
import { onDamage } from './database';

export type Numbered = { number: number };

/** How many numbers in a row may be missing before a search gives up. */
const LONGEST_GAP = 256;

/**
 * Looks for rows one by one, which reaches those that lie beyond damage that stops a scan. `select`
 * is a query that gives each row's rowid as `number`. Every number up to `last` is tried.
 */
export async function salvageRows<Row extends Numbered>(
  sql: SQLiteDatabase,
  select: string,
  last: number,
  isKnown: (number: number) => boolean = () => false,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (let number = 0, lastFound = 0; number <= Math.max(last, lastFound + LONGEST_GAP); number++) {
    const found = isKnown(number)
      ? []
      : await sql.getAllAsync<Row>(`${select} WHERE number = ?`, number).catch(onDamage([]));
    if (found.length > 0 || isKnown(number)) lastFound = number;
    rows.push(...found);
  }
  return rows;
}
