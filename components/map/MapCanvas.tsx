import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsPresent } from '@/context/useIsPresent';
import { usePosition } from '@/context/usePosition';
import { usePreferences } from '@/context/usePreferences';
import { useServices } from '@/context/useServices';
import { useTask } from '@/context/useTask';
import { hasMapProvider } from '@/services/mapProvider';
import { valueOf } from '@/utils/errors';
import { showsOutlines } from '@/utils/map/outlines';
import { SPOT_ZOOM } from '@/utils/map/viewport';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { GridMap } from './grid/GridMap';
import { ProviderMap } from './ProviderMap';
import { ScaleBar } from './ScaleBar';
import { StyleButton } from './StyleButton';
import type { SurfaceProps } from './surface';
import type { MapView } from './useMapView';
import { useSurfaceChoice } from './useSurfaceChoice';

type Props = Pick<SurfaceProps, 'pins' | 'onTap' | 'onLongPress'> & {
  map: MapView;
  testID: string;
  target?: SurfaceProps['target'];
  /** More buttons for the column at the side. */
  controls?: ReactNode;
  top?: ReactNode;
  bottom?: ReactNode;
};

/** Whichever surface applies, under the buttons that every map has. */
export function MapCanvas({
  map,
  testID,
  target = null,
  controls,
  top,
  bottom,
  ...handlers
}: Props): ReactElement {
  const { view, goal, size, setSize, zoomBy, onViewChange, onDrag } = map;
  const { locator } = useServices();
  const { fix } = usePosition();
  const fixIsPresent = useIsPresent(fix);
  const { provider, possible, fallback, onLoaded, onMove, decline, retry } = useSurfaceChoice();
  const { mapStyle } = usePreferences();
  const locating = useTask();

  const surface = view &&
    size && {
      ...handlers,
      view,
      goal,
      size,
      onViewChange,
      onDrag,
      target,
      fix,
      fixIsPresent,
    };
  async function goToPosition(): Promise<void> {
    const { lat, lon } = valueOf(await locator.presentFix());
    map.follow({ lat, lon, zoom: Math.max(view?.zoom ?? 0, SPOT_ZOOM - 1) });
  }

  return (
    <View className="flex-1 overflow-hidden border-y-2 border-ink bg-shallows">
      <View
        testID={testID}
        className="flex-1"
        // A hidden tab is laid out at no size.
        onLayout={({
          nativeEvent: {
            layout: { width, height },
          },
        }) => width > 0 && height > 0 && setSize({ width, height })}
      >
        {surface &&
          (provider ? (
            <ProviderMap
              {...surface}
              satellite={mapStyle === 'satellite'}
              onLoaded={onLoaded}
              onMove={onMove}
            />
          ) : (
            <GridMap {...surface} />
          ))}
      </View>
      {!provider && view && showsOutlines(view) && (
        <View pointerEvents="none" className="absolute bottom-0 right-0 bg-white px-1">
          <Text size="tiny" tone="slate" maxFontSizeMultiplier={1.2}>
            Natural Earth · GeoNames (CC BY 4.0)
          </Text>
        </View>
      )}
      <View pointerEvents="box-none" className="absolute inset-0 gap-1 p-1.5">
        {top}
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
            {controls}
            {hasMapProvider() && <StyleButton onChosen={retry} />}
          </View>
        </View>
        <Notice alarm text={locating.problem} onDismiss={locating.dismiss} />
        {bottom}
      </View>
    </View>
  );
}
