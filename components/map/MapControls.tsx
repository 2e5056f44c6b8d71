import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '@/context/useServices';
import { useTask } from '@/context/useTask';
import { hasMapProvider } from '@/services/mapProvider';
import { valueOf } from '@/utils/errors';
import { SPOT_ZOOM } from '@/utils/map/viewport';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { ScaleBar } from './ScaleBar';
import { StyleButton } from './StyleButton';
import type { MapView } from './useMapView';
import type { SurfaceChoice } from './useSurfaceChoice';

type Props = { map: MapView; choice: SurfaceChoice; children: ReactNode };

/** The scale and the buttons that every map has. They give way to a card, but for the way to the grid. */
export function MapControls({ map, choice, children }: Props): ReactElement {
  const { view, zoomBy } = map;
  const { provider, possible, fallback, decline, retry } = choice;
  const { locator } = useServices();
  const locating = useTask();

  async function goToPosition(): Promise<void> {
    const { lat, lon } = valueOf(await locator.presentFix());
    map.follow({ lat, lon, zoom: Math.max(view?.zoom ?? 0, SPOT_ZOOM - 1) });
  }

  return (
    <>
      <View
        pointerEvents="box-none"
        className={`flex-1 flex-row justify-between gap-2 overflow-hidden ${possible ? 'min-h-16' : ''}`}
      >
        <View pointerEvents="box-none" className="mt-3.5 flex-1 items-start gap-1">
          <View pointerEvents="box-none" className="flex-row items-start gap-1.5">
            {possible && (
              <Button
                iconOnly
                icon={provider ? 'grid-outline' : 'map-outline'}
                label={provider ? 'Switch to the grid' : 'Switch to the map'}
                onPress={provider ? decline : retry}
              />
            )}
            {view && <ScaleBar view={view} />}
          </View>
          {fallback && (
            <Text size="tiny" strong className="rounded-md bg-white/90 px-1.5 py-1">
              {fallback}
            </Text>
          )}
        </View>
        <View
          pointerEvents="box-none"
          className="mt-3.5 w-24 flex-wrap-reverse content-start gap-1.5"
        >
          <Button iconOnly repeats icon="add" label="Zoom in" onPress={() => zoomBy(1)} />
          <Button iconOnly repeats icon="remove" label="Zoom out" onPress={() => zoomBy(-1)} />
          <Button
            iconOnly
            icon="locate"
            label="Go to my position"
            busy={locating.busy}
            onPress={() => locating.run(goToPosition)}
          />
          {children}
          {hasMapProvider() && <StyleButton onChosen={retry} />}
        </View>
      </View>
      <Notice alarm text={locating.problem} onDismiss={locating.dismiss} />
    </>
  );
}
