import { copyFileSync, existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { NewerFormat } from '@/services/storage/database';
import { countLinks, removeSpot, restoreSpot } from '@/services/storage/spotRemoval';
import { KeyUnreadable, openVault } from '@/services/storage/vault';
import { SealedCache } from '@/services/weather/cache';
import { databasePath, fillDisk, rawSql } from '../device/sqlite';
import { bytesOnDevice, device, onDevice } from '../device/state';
import formatOne from '../fixtures/format-1.json';
import { aCatch, aPlan, aSnapshot, aSpot } from '../support/records';

async function contents(vault) {
  const tables = ['spots', 'catches', 'plans', 'favourites'];
  await Promise.all(tables.map((table) => vault[table].load()));
  return Object.fromEntries(tables.map((table) => [table, vault[table].get().items]));
}

async function restarted(vault) {
  await vault.close();
  return openVault();
}

async function withSpots(...spots) {
  const vault = await openVault();
  for (const spot of spots) await vault.spots.save(spot);
  return vault;
}

test('any text comes back unchanged after a restart', async () => {
  const spot = aSpot({
    name: `🎣 "Щука" '); DROP TABLE spots;--`,
    bait: '\ufeff\0\ud83d',
    notes: 'سمك 魚 é\n'.repeat(1250),
    lat: -0.1234567890123,
  });
  expect((await contents(await restarted(await withSpots(spot)))).spots).toEqual([spot]);
});

test('the files hold no name, note or coordinate, and equal records look different', async () => {
  const vault = await withSpots(aSpot({ notes: 'Hidden reef' }));
  await vault.catches.save(aCatch({ notes: 'Hidden reef' }));
  await vault.plans.save(aPlan());
  await vault.privateValues.write('mapView', { lat: 61.4827, lon: 25.7316, zoom: 9 });
  await new SealedCache(vault).put(aSnapshot(Date.now()));
  expect(bytesOnDevice()).not.toMatch(
    /Reed bay|Hidden reef|61\.48|25\.73|Boat at|2027-03|"pike"|pressureHpa/,
  );

  const [before] = rawSql('SELECT sealed FROM spots');
  await vault.spots.save(aSpot({ notes: 'Hidden reef' }));
  expect(rawSql('SELECT sealed FROM spots')[0].sealed.slice(0, 32)).not.toBe(
    before.sealed.slice(0, 32),
  );
  expect(Buffer.from(readFileSync(onDevice('vault-key'), 'utf8'), 'base64')).toHaveLength(32);
  expect(bytesOnDevice()).not.toContain(before.sealed);
});

test('saves and deletes made while the list is loading are kept', async () => {
  const vault = await restarted(
    await withSpots(...Array.from({ length: 350 }, (_, i) => aSpot({ id: `${i}` }))),
  );
  const loading = vault.spots.load();
  await Promise.all([
    vault.spots.save(aSpot({ id: '0', name: 'First' })),
    vault.spots.save(aSpot({ id: '349', name: 'Last' })),
    vault.spots.save(aSpot({ id: 'new' })),
    vault.spots.remove('1'),
    vault.spots.remove('348'),
  ]);
  await loading;
  expect(vault.spots.get().items).toHaveLength(349);
  expect(['0', '349', 'new', '1', '348'].map((id) => vault.spots.peek(id)?.name)).toEqual([
    'First',
    'Last',
    'Reed bay',
    undefined,
    undefined,
  ]);
});

test('editing a spot keeps its links; deleting clears them; undo restores those still free', async () => {
  const vault = await withSpots(aSpot(), aSpot({ id: 'other' }));
  for (const id of ['a', 'b']) await vault.catches.save(aCatch({ id, spotId: 'spot' }));
  await vault.plans.save(aPlan({ spotId: 'spot' }));
  await vault.spots.save(aSpot({ name: 'Renamed' }));
  expect(await countLinks(vault, 'spot')).toEqual({ catches: 2, plans: 1 });

  const removed = await removeSpot(vault, aSpot());
  expect([vault.catches.peek('a').spotId, vault.plans.peek('plan').spotId]).toEqual([null, null]);
  await vault.catches.save(aCatch({ id: 'b', spotId: 'other' }));
  await restoreSpot(vault, removed);
  const { catches, plans } = await contents(await restarted(vault));
  expect([...catches, ...plans].map(({ spotId }) => spotId)).toEqual(['spot', 'other', 'spot']);
});

test('a full disk is named, changes nothing, and the same save works once there is room', async () => {
  const vault = await withSpots(aSpot());
  const longer = aSpot({ notes: 'x'.repeat(10_000) });
  fillDisk();
  await expect(vault.spots.save(longer)).rejects.toThrow(/storage is full/);
  expect(vault.spots.peek('spot')).toEqual(aSpot());
  fillDisk(false);
  await vault.spots.save(longer);
  expect((await contents(await restarted(vault))).spots).toEqual([longer]);
});

test('a damaged or swapped row hides no other, and is not deleted', async () => {
  await (await withSpots(...['a', 'b', 'c'].map((id) => aSpot({ id })))).close();
  rawSql("UPDATE spots SET sealed = 'x' || sealed WHERE id = 'a'");
  rawSql("UPDATE spots SET sealed = (SELECT sealed FROM spots WHERE id = 'c') WHERE id = 'b'");
  rawSql("UPDATE secrets SET sealed = ''");
  const vault = await openVault();
  await vault.spots.load();
  expect(vault.spots.get()).toMatchObject({ items: [{ id: 'c' }], damaged: 2 });
  expect(rawSql('SELECT id FROM spots')).toHaveLength(3);
});

test('a failed read says so, and loading again works', async () => {
  const vault = await restarted(await withSpots(aSpot()));
  device.beforeSql = () => Promise.reject(new Error('disk I/O error'));
  await vault.spots.load();
  expect(vault.spots.get()).toMatchObject({ loaded: false, problem: 'disk I/O error' });
  device.beforeSql = null;
  expect((await contents(vault)).spots).toHaveLength(1);
});

test('no key is ever made over data: missing, wrong, or behind a keystore that throws', async () => {
  await (await withSpots(aSpot())).close();
  const key = readFileSync(onDevice('vault-key'));
  device.keystore.failures = 1;
  await expect(openVault()).rejects.toBeInstanceOf(KeyUnreadable);
  writeFileSync(onDevice('vault-key'), Buffer.alloc(32).toString('base64'));
  await expect(openVault()).rejects.toBeInstanceOf(KeyUnreadable);
  rmSync(onDevice('vault-key'));
  await expect(openVault()).rejects.toBeInstanceOf(KeyUnreadable);
  expect(existsSync(onDevice('vault-key'))).toBe(false);

  writeFileSync(onDevice('vault-key'), key);
  expect((await contents(await openVault())).spots).toEqual([aSpot()]);
});

test('a database from a newer version is refused and left as it is', async () => {
  await (await withSpots(aSpot())).close();
  rawSql('PRAGMA user_version = 99');
  const before = bytesOnDevice();
  await expect(openVault()).rejects.toBeInstanceOf(NewerFormat);
  expect(bytesOnDevice()).toBe(before);
});

// Every later storage format must keep this passing, with the fixture untouched.
test('a database of storage format 1 opens whole', async () => {
  mkdirSync(dirname(databasePath()), { recursive: true });
  copyFileSync('tests/fixtures/format-1.db', databasePath());
  writeFileSync(onDevice('vault-key'), formatOne.testKey);
  const vault = await openVault();
  expect(await contents(vault)).toEqual(formatOne.records);
  for (const [name, value] of Object.entries(formatOne.secrets))
    expect(vault.privateValues.read(name)).toEqual(value);
  expect(
    await new SealedCache(vault).find(formatOne.snapshot, formatOne.snapshot.fetchedAt),
  ).toEqual(formatOne.snapshot);
});
