import * as fc from 'fast-check';
import { sortedBy, withChanges } from '@/utils/sorted';

const rank = (item) => item.rank;
const byRank = (list) => [...list].sort((a, b) => a.rank - b.rank);
const items = fc
  .array(
    fc.oneof(fc.integer({ min: -3, max: 3 }), fc.double({ min: -2e15, max: 2e15, noNaN: true })),
    {
      maxLength: 40,
      size: 'max',
    },
  )
  .map((ranks) => ranks.map((rank, place) => ({ rank, place })));

test('sorting by rank gives what a stable sort gives', () => {
  fc.assert(
    fc.property(items, (list) => {
      expect(sortedBy(list, rank)).toEqual(byRank(list));
    }),
    { examples: [[[0, -0, 0].map((rank, place) => ({ rank, place }))]] },
  );
});

test('a few changes or many leave a sorted list as sorting it anew would', () => {
  fc.assert(
    fc.property(items, items, fc.nat(40), (list, added, count) => {
      const gone = list.slice(0, count);
      expect(withChanges(byRank(list), gone, added, rank)).toEqual(
        byRank([...list.slice(count), ...added]),
      );
    }),
  );
});
