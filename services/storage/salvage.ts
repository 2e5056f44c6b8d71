import type { SQLiteDatabase } from 'expo-sqlite';
import { onDamage } from './database';

export type Numbered = { number: number };

/** How many numbers in a row may be missing before a search gives up. */
const LONGEST_GAP = 256;

/**
 * Every row that SQLite can reach in a damaged table: by a scan from each end as far as it gets, and
 * by asking for each number up to `last`. `select` is a query that gives the rowid as `number`.
 */
export async function salvageRows<Row extends Numbered>(
  sql: SQLiteDatabase,
  select: string,
  last: number,
): Promise<Row[]> {
  // Damage can give two rows one number, so they are told apart by all that they hold.
  const rows = new Map<string, Row>();
  let lastFound = 0;
  async function collect(clause: string): Promise<void> {
    for await (const row of sql.getEachAsync<Row>(`${select} ${clause}`)) {
      rows.set(JSON.stringify(row), row);
      if (row.number <= lastFound + LONGEST_GAP) lastFound = Math.max(lastFound, row.number);
    }
  }
  const search = (clause: string): Promise<void> => collect(clause).catch(onDamage(undefined));

  await search('ORDER BY number');
  await search('ORDER BY number DESC');
  for (let number = 0; number <= Math.max(last, lastFound + LONGEST_GAP); number++)
    await search(`WHERE number = ${number}`);
  return [...rows.values()];
}
