import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import { useSpots } from '@/context/useSpots';
import { useTask } from '@/context/useTask';
import { decimalText, parseCoordinates } from '@/utils/coordinates';
import { UserError } from '@/utils/errors';
import type { Point } from '@/utils/geography';
import { pinsIn } from '@/utils/map/pins';
import { SPOT_ZOOM, WHOLE_WORLD } from '@/utils/map/viewport';
import { Button } from '../Button';
import { Input, SIGNED_KEYBOARD } from '../Field';
import { Notice } from '../Notice';
import { Overlay } from '../Overlay';
import { Text, Title } from '../Text';
import { palette } from '../theme';
import { MapCanvas } from './MapCanvas';
import { drawnArea } from './surface';
import { useMapView } from './useMapView';

type Props = {
  title: string;
  start: Point | null;
  onPick: (point: Point) => Promise<unknown>;
  onClose: () => void;
};

const HAIRS = 'M0 -27V-7M0 7V27M-27 0H-7M7 0H27';

/** The map moves under a crosshair. A typed position moves it there. */
export function PointPicker({ title, start, onPick, onClose }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const spots = useSpots().items;
  const [typed, setTyped] = useState('');
  const map = useMapView(() =>
    start ? { lat: start.lat, lon: start.lon, zoom: SPOT_ZOOM } : WHOLE_WORLD,
  );
  const task = useTask();
  const { view, size } = map;

  /** Where the crosshair is, once it has gone to whatever is typed. */
  function aim(): Point | null {
    if (typed.trim() === '') return view;
    const point = parseCoordinates(typed);
    if ('error' in point) throw new UserError(point.error);
    Keyboard.dismiss();
    setTyped('');
    map.moveTo({ ...point, zoom: Math.max(view?.zoom ?? 0, SPOT_ZOOM - 2) });
    return point;
  }
  const go = (): void => task.run(async () => aim());
  async function confirm(): Promise<void> {
    const point = aim();
    if (!point) return;
    await onPick({ lat: point.lat, lon: point.lon });
    onClose();
  }
  const centreOn = (point: Point | null): void => {
    if (point && view) map.moveTo({ lat: point.lat, lon: point.lon, zoom: view.zoom });
  };

  return (
    <Overlay label={title} onClose={onClose}>
      <View
        className="flex-1 bg-lagoon"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <View className="gap-2 p-3">
          <Title>{title}</Title>
          <View className="flex-row items-center gap-2">
            <Input
              {...SIGNED_KEYBOARD}
              testID="point-text"
              label="Coordinates or a map link"
              placeholder="Coordinates or a map link"
              className="min-w-0 flex-1"
              maxLength={4000}
              value={typed}
              onChangeText={setTyped}
              onSubmitEditing={go}
            />
            <Button label="Go" onPress={go} />
          </View>
          <Notice alarm testID="point-text-error" text={task.problem} />
        </View>
        <View className="flex-1">
          <MapCanvas
            map={map}
            testID="point-surface"
            pins={view && size ? pinsIn(spots, null, view, drawnArea(size)) : []}
            onTap={centreOn}
            onLongPress={centreOn}
          />
          <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
            <Svg aria-hidden width={60} height={60} viewBox="-30 -30 60 60">
              <Path d={HAIRS} stroke={palette.white} strokeWidth={6} strokeLinecap="round" />
              <Path d={HAIRS} stroke={palette.alarm} strokeWidth={3} strokeLinecap="round" />
              <Circle r={2.5} fill={palette.alarm} stroke={palette.white} />
            </Svg>
          </View>
        </View>
        <View className="gap-2 p-3 pt-2">
          <Text testID="point-readout" size="small" className="text-center">
            Move the map under the cross{'\n'}
            <Text strong>{view && decimalText(view)}</Text>
          </Text>
          <View className="flex-row gap-2">
            <Button testID="point-cancel" label="Cancel" onPress={onClose} />
            <Button
              testID="point-confirm"
              kind="main"
              label="Use this point"
              className="flex-1"
              onPress={() => task.run(confirm)}
            />
          </View>
        </View>
      </View>
    </Overlay>
  );
}
