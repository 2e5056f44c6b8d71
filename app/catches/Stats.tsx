import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { CatchRow } from '@/components/catches/CatchRow';
import { Summary } from '@/components/catches/Summary';
import { Empty } from '@/components/Empty';
import { List } from '@/components/List';
import { LoadState } from '@/components/LoadState';
import { Select } from '@/components/Select';
import { SpotSelect } from '@/components/spots/SpotSelect';
import { Heading } from '@/components/Text';
import { useCatches } from '@/context/useCatches';
import { useNow } from '@/context/useNow';
import { useSpot } from '@/context/useSpot';
import { useZoneKey } from '@/context/useZoneKey';
import { filterCatches, PERIODS, type Period } from '@/utils/catches/statistics';
import { orNone } from '@/utils/choices';
import { SPECIES_CHOICES } from '@/utils/content/species';
import { counted } from '@/utils/text';
import type { TabProps } from '../routes';

export default function Stats({ navigation }: TabProps<'Stats'>): ReactElement {
  const catches = useCatches();
  const now = useNow();
  const zone = useZoneKey();
  const [species, setSpecies] = useState('');
  const [period, setPeriod] = useState<Period>('all');
  const [chosenSpot, setChosenSpot] = useState('');
  // A spot that has been deleted stops filtering.
  const spotId = useSpot(chosenSpot)?.id ?? '';
  const any = catches.loaded && catches.items.length > 0;
  const found = any ? filterCatches(catches.items, { species, spotId, period }, now) : [];

  const header = (
    <>
      <View className="flex-row gap-2">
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
      {any && (
        <>
          <Summary catches={catches.items} />
          <Heading testID="catch-count">{counted(found.length, 'catch', 'catches')}</Heading>
          <View className="gap-1.5">
            <View className="flex-row gap-1.5">
              <Select
                testID="filter-species"
                label="Species"
                className="flex-1"
                choices={orNone('All species', SPECIES_CHOICES)}
                value={species}
                onChange={setSpecies}
              />
              <Select
                testID="filter-period"
                label="Period"
                className="flex-1"
                choices={PERIODS}
                value={period}
                onChange={setPeriod}
              />
            </View>
            <SpotSelect
              testID="filter-spot"
              label="Spot"
              none="All spots"
              value={spotId}
              onChange={setChosenSpot}
            />
          </View>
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
      items={found}
      header={header}
      empty={catches.loaded ? empty : null}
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
