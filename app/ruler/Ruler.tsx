import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Handle } from '@/components/ruler/Handle';
import { RulerFrame } from '@/components/ruler/RulerFrame';
import { Scale } from '@/components/ruler/Scale';
import { Text } from '@/components/Text';
import { usePreferences } from '@/context/usePreferences';
import { UNCALIBRATED_PX_PER_MM } from '@/services/screen';
import { lengthCm } from '@/utils/catches/ruler';
import { roundTo } from '@/utils/numbers';
import { amountText, measureText } from '@/utils/units';
import type { ScreenProps } from '../routes';

export default function Ruler({ navigation }: ScreenProps<'Ruler'>): ReactElement {
  const { units, pxPerMm: calibrated } = usePreferences();
  const pxPerMm = calibrated ?? UNCALIBRATED_PX_PER_MM;
  const [nose, setNose] = useState(0);
  const [tail, setTail] = useState(50 * pxPerMm);
  // In points, so that calibrating halfway through corrects the earlier segments too.
  const [segments, setSegments] = useState<number[]>([]);

  const parts = [...segments, tail - nose].map((points) => lengthCm(points, pxPerMm));
  const total = roundTo(
    parts.reduce((sum, part) => sum + part),
    1,
  );
  const reading = (points: number): string =>
    measureText(lengthCm(points, pxPerMm), 'length', units);
  function shift(): void {
    setSegments([...segments, tail - nose]);
    setNose(0);
    setTail(0);
  }

  const track = (length: number): ReactElement => (
    <>
      <Scale length={length} pxPerMm={pxPerMm} units={units} />
      <Handle
        testID="ruler-nose"
        label={segments.length > 0 ? 'From' : 'Nose'}
        at={nose}
        max={length}
        column={1}
        valueText={reading(nose)}
        onMove={setNose}
      />
      <Handle
        testID="ruler-tail"
        label="Tail"
        at={tail}
        max={length}
        valueText={reading(tail)}
        onMove={setTail}
      />
    </>
  );
  return (
    <RulerFrame track={track}>
      <Button
        iconOnly
        icon="close"
        label="Close ruler"
        className="self-end"
        onPress={navigation.goBack}
      />
      <Text testID="ruler-total" size="huge" strong maxFontSizeMultiplier={1.1}>
        {measureText(total, 'length', units)}
      </Text>
      <Text size="small">
        {segments.length > 0
          ? `${parts.map((part) => amountText(part, 'length', units)).join(' + ')}. Slide the phone along to where you stopped, and measure on.`
          : 'Drag the lines to the nose and the tail fork. For a longer fish, measure a part, then Shift.'}
      </Text>
      {calibrated === null && (
        <>
          <Text testID="ruler-hint" size="small" strong>
            Not calibrated, so this may be off.
          </Text>
          <Button label="Calibrate" onPress={() => navigation.navigate('Calibration')} />
        </>
      )}
      <View className="grow" />
      {segments.length > 0 && (
        <Button
          testID="ruler-unshift"
          label="Take back"
          onPress={() => setSegments(segments.slice(0, -1))}
        />
      )}
      <Button testID="ruler-shift" label="Shift" disabled={tail === nose} onPress={shift} />
      <Button
        testID="ruler-save"
        kind="main"
        label="Save catch"
        disabled={total === 0}
        onPress={() => navigation.navigate('CatchForm', { rulerCm: total })}
      />
    </RulerFrame>
  );
}
