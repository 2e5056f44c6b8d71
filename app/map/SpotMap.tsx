import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { LoadState } from '@/components/LoadState';
import { MapCanvas } from '@/components/map/MapCanvas';
import { useSpotMap } from '@/components/map/useSpotMap';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { SpotCard } from '@/components/spots/SpotCard';
import { SpotList } from '@/components/spots/SpotList';
import { SpotRow } from '@/components/spots/SpotRow';
import { UndoBar } from '@/components/spots/UndoBar';
import { Text } from '@/components/Text';
import { useFormats } from '@/context/useFormats';
import { useServices } from '@/context/useServices';
import { useTask } from '@/context/useTask';
import { buzz } from '@/services/feedback';
import { valueOf } from '@/utils/errors';
import type { Point } from '@/utils/geography';
import { WHOLE_WORLD } from '@/utils/map/viewport';
import { roundTo } from '@/utils/numbers';
import { momentText } from '@/utils/time';
import type { TabProps } from '../routes';

const MOST_IN_STACK = 50;

export default function SpotMap({ navigation, route }: TabProps<'Map'>): ReactElement {
  const formats = useFormats();
  const { locator, spots: spotService } = useServices();
  const saved = route.params?.show;
  const { map, spots, pins, selected, cardOnTop, stack, select, tap, jumpTo, showAll } =
    useSpotMap(saved);
  // The list stays until the next save, which the map then shows.
  const [list, setList] = useState<{ since: typeof saved } | null>(null);
  const listing = list !== null && list.since === saved;
  const locating = useTask();
  useFocusEffect(useCallback(() => locator.watch(), [locator]));

  const addAt = ({ lat, lon }: Point): void =>
    navigation.navigate('SpotForm', { at: { lat: roundTo(lat, 6), lon: roundTo(lon, 6) } });
  async function addHere(): Promise<void> {
    const { lat, lon } = valueOf(await locator.presentFix());
    const spot = await spotService.add({ lat, lon, name: momentText(Date.now(), formats) });
    navigation.setParams({ show: { ids: [spot.id] } });
  }

  const card = selected && (
    <SpotCard
      key={selected.id}
      spot={selected}
      onOpen={() => navigation.navigate('SpotDetail', { id: selected.id })}
      onEdit={() => navigation.navigate('SpotForm', { id: selected.id })}
      onClose={() => select(null)}
    />
  );
  const messages = (
    <>
      <Notice alarm text={locating.problem} onDismiss={locating.dismiss} />
      <UndoBar />
    </>
  );

  return (
    <View className="flex-1">
      {listing ? (
        <SpotList
          rowID="spot-row"
          header={messages}
          onPress={(spot) => {
            jumpTo(spot);
            setList(null);
          }}
        />
      ) : (
        <MapCanvas
          testID="map-surface"
          map={map}
          pins={pins}
          onTap={tap}
          onLongPress={(point) => {
            buzz();
            addAt(point);
          }}
          controls={
            spots.items.length > 0 && (
              <Button iconOnly icon="scan" label="Show all spots" onPress={showAll} />
            )
          }
          top={cardOnTop && card}
          bottom={
            <>
              <LoadState records={spots} many="spots" />
              {spots.loaded && spots.items.length === 0 && (
                <View
                  pointerEvents="none"
                  className="mb-5 self-center rounded-xl bg-white px-3 py-2"
                >
                  <Text size="small" className="text-center">
                    Press and hold the map to save a spot.
                  </Text>
                </View>
              )}
              {messages}
              {!cardOnTop && card}
            </>
          }
        />
      )}
      <View className="flex-row items-center gap-1.5 p-2">
        <Button
          testID="spot-list-toggle"
          iconOnly
          icon={listing ? 'map-outline' : 'list'}
          label={listing ? 'Show the map' : 'Show the list'}
          onPress={() => setList(listing ? null : { since: saved })}
        />
        <Button
          testID="spot-here"
          label="Save my position"
          className="shrink grow"
          busy={locating.busy}
          onPress={() => locating.run(addHere)}
        />
        <Button
          testID="spot-add"
          kind="main"
          icon="add"
          label="Add"
          className="grow"
          onPress={() =>
            map.view && map.view !== WHOLE_WORLD
              ? addAt(map.view)
              : navigation.navigate('SpotForm', {})
          }
        />
      </View>
      {stack && (
        <Sheet
          testID="spot-stack"
          title={`${stack.length} spots here`}
          onClose={() => select(selected)}
        >
          {stack.slice(0, MOST_IN_STACK).map((spot) => (
            <SpotRow key={spot.id} testID="spot-choice" spot={spot} from={null} onPress={select} />
          ))}
          {stack.length > MOST_IN_STACK && (
            <Text size="small">Search the list for the others.</Text>
          )}
        </Sheet>
      )}
    </View>
  );
}
