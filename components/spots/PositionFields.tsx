import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { degreesText, readCoordinateField, type Axis } from '@/utils/coordinates';
import { readPosition, type SpotText } from '@/utils/forms/spot';
import type { Point } from '@/utils/geography';
import { Button } from '../Button';
import { SIGNED_KEYBOARD } from '../Field';
import { TextField } from '../form/fields';
import { PointPicker } from '../map/PointPicker';
import { Text } from '../Text';
import { PositionReadout } from './PositionReadout';

type Props = {
  form: UseFormReturn<SpotText>;
  /** The position that the fields were last filled with, in all its digits. */
  exact: Partial<Point>;
  onExact: (point: Point) => void;
};

export function PositionFields({ form, exact, onExact }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const [latText, lonText] = useWatch({ control: form.control, name: ['lat', 'lon'] });
  const { lat, lon } = readPosition({ lat: latText, lon: lonText }, exact);
  const point = 'value' in lat && 'value' in lon ? { lat: lat.value, lon: lon.value } : null;

  function fill(whole: Point): void {
    onExact(whole);
    form.setValue('lat', degreesText(whole.lat), { shouldDirty: true });
    form.setValue('lon', degreesText(whole.lon), { shouldDirty: true });
    void form.trigger(['lat', 'lon']);
  }
  const field = (axis: Axis, label: string): ReactElement => (
    <TextField
      {...SIGNED_KEYBOARD}
      control={form.control}
      name={axis}
      label={label}
      testID={`spot-${axis}`}
      selectTextOnFocus
      onSettle={(text) => {
        const reading = readCoordinateField(text, axis);
        if ('value' in reading && typeof reading.value === 'object') fill(reading.value);
      }}
    />
  );

  const lastGood =
    exact.lat === undefined || exact.lon === undefined ? null : { lat: exact.lat, lon: exact.lon };
  return (
    <>
      {/* Above the fields, where a message that appears on leaving one cannot push it away. */}
      <Button
        testID="spot-move"
        icon="move"
        label="Move on the map"
        onPress={() => setPicking(true)}
      />
      {field('lat', 'Latitude')}
      {field('lon', 'Longitude')}
      <PositionReadout point={point} />
      <Text size="small" tone="slate">
        Either field takes a whole position or a map link.
      </Text>
      {picking && (
        <PointPicker
          title="Move the spot"
          start={point ?? lastGood}
          onPick={async (picked) => fill(picked)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
