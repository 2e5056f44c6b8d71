import { fromBase64 } from '@exodus/bytes/base64.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import type { SQLiteDatabase } from 'expo-sqlite';
import { onDamage } from '../database';
import { salvageRows, type Numbered } from '../salvage';

// Storage format 1 had a row for each record, sealed with XChaCha20-Poly1305, and plain photos.

export const OLD_TABLES = [
  'spots',
  'catches',
  'plans',
  'favourites',
  'secrets',
  'weather',
] as const;
export type OldTable = (typeof OLD_TABLES)[number];

export type OldRecord = { id: string } & Record<string, unknown>;

type OldRow = Numbered & { id: string; sealed: string; extra: string | number | null };

/** `sound` is false if SQLite finds damage, which may have hidden rows. */
export type OldRows = { rows: OldRow[]; sound: boolean };

const NONCE_BYTES = 24;

const EXTRA: Partial<Record<OldTable, string>> = {
  catches: 'CAST(spot_id AS TEXT)',
  plans: 'CAST(spot_id AS TEXT)',
  weather: 'used',
};

export async function readOldRows(sql: SQLiteDatabase, table: OldTable): Promise<OldRows> {
  const [check] = await sql
    .getAllAsync<{ integrity_check: string }>(`PRAGMA integrity_check(${table})`)
    .catch(onDamage([]));
  const select = `SELECT rowid AS number, CAST(id AS TEXT) AS id, CAST(sealed AS TEXT) AS sealed,
    ${EXTRA[table] ?? 'NULL'} AS extra FROM ${table}`;
  if (check?.integrity_check === 'ok')
    return { rows: await sql.getAllAsync<OldRow>(select), sound: true };

  const [{ last }] = await sql
    .getAllAsync<{ last: number }>(`SELECT min(max(rowid), 100000) AS last FROM ${table}`)
    .catch(onDamage([{ last: 0 }]));
  return { rows: await salvageRows<OldRow>(sql, select, last), sound: false };
}

export function openOldRow(key: Uint8Array, table: OldTable, row: OldRow): OldRecord | undefined {
  try {
    const sealed = fromBase64(row.sealed);
    const label = new TextEncoder().encode(`${table}/${row.id}`);
    const cipher = xchacha20poly1305(key, sealed.subarray(0, NONCE_BYTES), label);
    const fields = JSON.parse(utf8toString(cipher.decrypt(sealed.subarray(NONCE_BYTES))));
    if (table === 'weather') return { ...fields, used: row.extra };
    return { ...fields, id: row.id, ...(table in EXTRA && { spotId: row.extra }) };
  } catch {
    return undefined;
  }
}
