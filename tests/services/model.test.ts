import * as fc from 'fast-check';
import { Spots } from '@/services/records/spots';
import { openVault } from '@/services/storage/vault';
import { aCatch, aPlan, aSpot } from '../support/records';
import { byId } from '../support/vault';

const MAKERS = { spots: aSpot, catches: aCatch, plans: aPlan };

test('1,000 random saves, edits, deletes, undos and restarts agree with a plain model', async () => {
  const step = fc.record({
    action: fc.constantFrom(
      'save',
      'save',
      'save',
      'save',
      'delete',
      'delete',
      'undo',
      'restart',
      'load',
    ),
    table: fc.constantFrom('spots', 'spots', 'catches', 'plans'),
    id: fc.nat(9).map(String),
    link: fc.nat(9).map(String),
    text: fc.string({ unit: 'grapheme' }),
  });
  const model = { spots: new Map(), catches: new Map(), plans: new Map() };
  const linked = () => [...model.catches.values(), ...model.plans.values()];
  const undos = [];
  let [vault, undone] = [await openVault(), 0];

  for (const { action, table, id, link, text } of fc.sample(step, 1000)) {
    if (action === 'save') {
      const record = MAKERS[table]({
        id,
        // Some are long, so that records outgrow their pages and move.
        notes: text.repeat(link === id ? 900 : link < 3 ? 120 : 1),
        ...(table !== 'spots' && { spotId: model.spots.has(link) ? link : null }),
      });
      await vault[table].save(record);
      model[table].set(id, { ...record });
    } else if (action === 'delete' && table !== 'spots') {
      await vault[table].remove(id);
      model[table].delete(id);
    } else if (action === 'delete' && model.spots.has(id)) {
      const links = ['catches', 'plans'].flatMap((name) =>
        [...model[name].values()]
          .filter(({ spotId }) => spotId === id)
          .map((record) => [name, record.id]),
      );
      undos.push({ links, removed: await new Spots(vault).remove([id]) });
      linked()
        .filter(({ spotId }) => spotId === id)
        .forEach((record) => (record.spotId = null));
      model.spots.delete(id);
    } else if (action === 'undo' && undos.length > 0) {
      const { links, removed } = undos.pop();
      await new Spots(vault).restore(removed);
      model.spots.set(removed.spots[0].id, removed.spots[0]);
      for (const record of links.map(([name, key]) => model[name].get(key)).filter(Boolean))
        record.spotId ??= removed.spots[0].id;
      undone++;
    } else if (action === 'restart') {
      await vault.close();
      vault = await openVault();
      undos.length = 0;
    } else if (action === 'load') {
      for (const name of Object.keys(model)) {
        await vault[name].load();
        expect(byId(vault[name].get().items)).toEqual(byId(model[name].values()));
      }
    }
  }
  expect(undone).toBeGreaterThan(10);
});
