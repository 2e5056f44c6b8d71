import { randomUUID } from 'expo-crypto';
import { UserError } from '@/utils/errors';
import { openFolder } from '../../files/folder';
import { RECORDS_PER_PAGE } from '../collection';
import { inTransaction } from '../database';
import { KeyUnreadable } from '../failures';
import { repack } from '../pages';
import { PageTable, type TableName } from '../pageTable';
import { OLD_PHOTO_FOLDER } from '../slots';
import type { MigrationTools } from '.';
import { OLD_TABLES, openOldRow, readOldRows, type OldRecord, type OldTable } from './format1';

/** `whole` is false if any row was lost. Such a table is left in the file, untouched. */
type Opened = Record<OldTable, { records: OldRecord[]; whole: boolean }>;

type Move = {
  from: OldTable;
  to: TableName;
  perPage?: number;
  change?: (old: OldRecord) => OldRecord;
};

const photoId = (fileName: string): string => fileName.replace(/\.jpg$/, '');

const MOVES: Move[] = [
  { from: 'spots', to: 'spot_pages' },
  {
    from: 'catches',
    to: 'catch_pages',
    change: (old) => ({
      ...old,
      photoUri: typeof old.photoUri === 'string' ? photoId(old.photoUri) : null,
      otherName: null,
      conditions: null,
      updatedAt: 0,
    }),
  },
  { from: 'plans', to: 'plan_pages', change: (old) => ({ ...old, updatedAt: 0 }) },
  { from: 'favourites', to: 'favourite_pages' },
  { from: 'secrets', to: 'value_pages', perPage: 1 },
];

/** The old cipher is JavaScript. It would hold the screen up without a pause after this many rows. */
const ROWS_AT_ONCE = 200;
/** A photo takes about as long as this many rows. */
const PHOTO_WORK = 50;

const NOT_READ_BACK =
  'The upgraded copy of your data could not be read back, so the original has been kept. Try again.';

async function sealPhoto({ photoFiles }: MigrationTools, name: string): Promise<void> {
  const plainPhotos = openFolder(OLD_PHOTO_FOLDER);
  const jpeg = await plainPhotos.read(name);
  if (!jpeg) return;
  await photoFiles.write(photoId(name), jpeg);
  // What opens is what was sealed, since the cipher checks every byte.
  if (!(await photoFiles.read(photoId(name)))) throw new UserError(NOT_READ_BACK);
  await plainPhotos.remove(name);
}

async function moveWeather({ cacheFile }: MigrationTools, snapshots: OldRecord[]): Promise<void> {
  const values: Record<string, unknown> = {};
  const index = [...snapshots]
    .sort((a, b) => Number(b.used) - Number(a.used))
    .map(({ id, lat, lon, fetchedAt, hours }) => {
      const row = randomUUID();
      const unknown = { gustMs: null, rainMm: null, weatherCode: null };
      const rows = (hours as object[]).map((hour) => ({ ...hour, ...unknown }));
      values[row] = { id, lat, lon, fetchedAt, hours: rows };
      return { row, id, lat, lon, fetchedAt, passing: false };
    });
  await cacheFile.write({ ...values, index }, []);
}

async function moveRecords({ sql, cipher }: MigrationTools, opened: Opened): Promise<void> {
  for (const { from, to, perPage = RECORDS_PER_PAGE, change = (old: OldRecord) => old } of MOVES) {
    const put = opened[from].records.filter(({ id }) => id !== 'keyCheck').map(change);
    const pages = [...repack([], new Map(), { put }, perPage).values()];
    const table = new PageTable<OldRecord>(cipher, to);
    const lost = opened[from].whole ? 0 : 1;
    await table.create(sql, { format: 2, pages: pages.length, lost, dismissed: 0 }, pages);

    const written = await table.read(sql);
    const texts = [pages, written.pages].map((all) =>
      JSON.stringify(all.map((page) => page?.records)),
    );
    if (texts[0] !== texts[1]) throw new UserError(NOT_READ_BACK);
  }
  for (const table of OLD_TABLES)
    if (opened[table].whole) await sql.execAsync(`DROP TABLE ${table}`);
  await sql.execAsync('PRAGMA user_version = 2');
}

/** Photos go first, one at a time, so that they need room for only one more. */
export async function toFormat2(tools: MigrationTools): Promise<void> {
  const { sql, key, onProgress } = tools;
  const photos = await openFolder(OLD_PHOTO_FOLDER).list();
  const tables = [];
  for (const table of OLD_TABLES) tables.push({ table, ...(await readOldRows(sql, table)) });
  const rowCount = tables.reduce((sum, { rows }) => sum + rows.length, 0);
  const total = rowCount + photos.length * PHOTO_WORK;

  let done = 0;
  const opened = {} as Opened;
  for (const { table, rows, sound } of tables) {
    const records: OldRecord[] = [];
    for (const row of rows) {
      if (++done % ROWS_AT_ONCE === 0) {
        onProgress({ done, total });
        // A call to the database gives the screen its turn.
        await sql.execAsync('SELECT 1');
      }
      const record = openOldRow(key, table, row);
      if (record) records.push(record);
    }
    opened[table] = { records, whole: sound && records.length === rows.length };
  }
  if (Object.values(opened).every(({ records }) => records.length === 0)) throw new KeyUnreadable();

  for (const name of photos) {
    onProgress({ done: (done += PHOTO_WORK), total });
    await sealPhoto(tools, name);
  }
  await openFolder(OLD_PHOTO_FOLDER).clear();
  onProgress({ done: total, total });
  await moveWeather(tools, opened.weather.records);
  await inTransaction(sql, () => moveRecords(tools, opened));
}
