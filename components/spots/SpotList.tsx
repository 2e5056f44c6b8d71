import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePosition } from '@/context/usePosition';
import { useSortedSpots } from '@/context/useSortedSpots';
import { useSpots } from '@/context/useSpots';
import { choicesOf, orNone } from '@/utils/choices';
import { distanceM } from '@/utils/geography';
import { filterSpots } from '@/utils/spots/list';
import { BOTTOM_TYPES, type BottomType, type Spot } from '@/utils/spots/spot';
import { counted } from '@/utils/text';
import { Empty } from '../Empty';
import { SearchInput } from '../Field';
import { List } from '../List';
import { LoadState } from '../LoadState';
import { Select } from '../Select';
import { Text } from '../Text';
import { SpotRow } from './SpotRow';

type Props = { header?: ReactNode; rowID: string; onPress: (spot: Spot) => void };

const BOTTOMS = orNone('Any bottom', choicesOf(BOTTOM_TYPES));

/** Rows would swap under the finger if the list were sorted again for every wobble of the fix. */
const RESORT_AFTER_M = 25;

export function SpotList({ header, rowID, onPress }: Props): ReactElement {
  const spots = useSpots();
  const { fix } = usePosition();
  const [from, setFrom] = useState(fix);
  if (fix && from ? distanceM(fix, from) > RESORT_AFTER_M : fix !== from) setFrom(fix);
  const [query, setQuery] = useState('');
  const [bottom, setBottom] = useState<BottomType | ''>('');
  const searched = useDeferredValue(query);

  const sorted = useSortedSpots(from);
  const found = useMemo(() => filterSpots(sorted, searched, bottom), [sorted, searched, bottom]);
  const empty =
    sorted.length === 0 ? (
      <Empty
        icon="map-outline"
        title="No spots yet"
        text="Press and hold on the map to save your first one. Spots stay on this device."
      />
    ) : (
      <Empty icon="search" title="No spot matches" text="Try fewer words, or any bottom." />
    );

  return (
    <List
      items={found}
      row={(spot) => <SpotRow spot={spot} from={from} testID={rowID} onPress={onPress} />}
      empty={spots.loaded ? empty : null}
      header={
        <>
          {header}
          <LoadState records={spots} many="spots" />
          {sorted.length > 0 && (
            <View className="gap-2">
              <SearchInput
                testID="spot-search"
                label="Search name, bait or notes"
                value={query}
                onChangeText={setQuery}
              />
              <View className="flex-row items-center gap-3">
                <Select
                  testID="spot-bottom-filter"
                  label="Bottom type"
                  className="flex-1"
                  choices={BOTTOMS}
                  value={bottom}
                  onChange={setBottom}
                />
                <Text size="small" className="text-right">
                  {counted(found.length, 'spot')}
                  {'\n'}
                  {from ? 'nearest first' : 'by name'}
                </Text>
              </View>
            </View>
          )}
        </>
      }
    />
  );
}
