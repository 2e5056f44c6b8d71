import { useDeferredValue, useState, useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { BackupReminder } from '@/components/backup/BackupReminder';
import { Button } from '@/components/Button';
import { CatchFilters } from '@/components/catches/CatchFilters';
import { CatchRow } from '@/components/catches/CatchRow';
import { Summary } from '@/components/catches/Summary';
import { Empty } from '@/components/Empty';
import { List } from '@/components/List';
import { LoadState } from '@/components/LoadState';
import { Heading } from '@/components/Text';
import { useLater } from '@/components/useLater';
import { useCatches } from '@/context/useCatches';
import { useNow } from '@/context/useNow';
import { useServices } from '@/context/useServices';
import { useZoneKey } from '@/context/useZoneKey';
import { ALL_CATCHES, filterCatches } from '@/utils/catches/filter';
import { counted } from '@/utils/text';
import type { TabProps } from '../routes';

export default function Stats({ navigation }: TabProps<'Stats'>): ReactElement {
  const catches = useCatches();
  const { spots } = useServices();
  const now = useNow();
  const zone = useZoneKey();
  const [chosen, setChosen] = useState(ALL_CATCHES);
  // A deleted spot stops filtering. Unlike `useSpot`, this does not load the spots.
  const spotId = useSyncExternalStore(spots.subscribe, () => spots.find(chosen.spotId)?.id ?? '');
  const filter = { ...chosen, spotId };
  const found = filterCatches(catches.items, filter, now);
  // The rows lie under the figures, so they follow them.
  const listed = useDeferredValue(useLater() ? found : null);
  const filtered = found !== catches.items;
  const any = catches.items.length > 0;
  const all = counted(catches.items.length, 'catch', 'catches');

  const header = (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          testID="catch-add"
          kind="main"
          icon="add"
          label="Add catch"
          className="grow"
          onPress={() => navigation.navigate('CatchForm', {})}
        />
        <Button
          icon="resize-outline"
          label="Ruler"
          className="grow"
          onPress={() => navigation.navigate('Ruler')}
        />
      </View>
      <LoadState records={catches} many="catches" />
      <BackupReminder onBackUp={() => navigation.navigate('Backup')} />
      {any && (
        <>
          <CatchFilters catches={catches.items} filter={filter} onChange={setChosen} />
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Heading testID="catch-count">{filtered ? `${found.length} of ${all}` : all}</Heading>
            {filtered && (
              <Button
                testID="filter-clear"
                label="Clear filters"
                onPress={() => setChosen(ALL_CATCHES)}
              />
            )}
          </View>
          {found.length > 0 && <Summary catches={found} />}
        </>
      )}
    </>
  );
  const empty = any ? (
    <Empty icon="search" title="No catch matches" text="Try another species, spot or period." />
  ) : (
    <Empty
      icon="fish-outline"
      title="Add your first catch"
      text="Your counts, records and best bait will show here."
    />
  );

  return (
    <List
      key={zone}
      items={listed ?? []}
      header={header}
      empty={catches.loaded && found.length === 0 ? empty : null}
      row={(fish) => (
        <CatchRow
          testID="catch-row"
          fish={fish}
          onPress={() => navigation.navigate('CatchDetail', { id: fish.id })}
        />
      )}
    />
  );
}
