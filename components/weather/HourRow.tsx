import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormats } from '@/context/useFormats';
import { windText } from '@/utils/bite/readings';
import { roundTo } from '@/utils/numbers';
import { clockText } from '@/utils/time';
import { toShown, unitSymbol, type Units } from '@/utils/units';
import { isSharp, signedHpa, type PressureChange } from '@/utils/weather/pressure';
import type { WeatherHour } from '@/utils/weather/snapshot';
import { Icon } from '../Icon';
import { Text } from '../Text';

const WIDTHS = [1.1, 0.8, 1.3, 1.15, 1.15, 0.95].map((flex) => ({ flex }));
const CELL = { size: 'small', maxFontSizeMultiplier: 1.15, numberOfLines: 1 } as const;

const shown = (value: number | null | undefined, write: (value: number) => string): string =>
  value == null ? '–' : write(value);

export function HourHeadings({ units }: { units: Units }): ReactElement {
  const headings = [
    'Time',
    `Air\n${unitSymbol('temperature', units)}`,
    'Pressure\nhPa',
    'In 3 h\nhPa',
    'Wind\nm/s',
    'Hum.\n%',
  ];
  return (
    <View aria-hidden className="flex-row items-end px-2">
      {headings.map((heading, i) => (
        <Text
          key={heading}
          size="tiny"
          strong
          maxFontSizeMultiplier={1.1}
          style={WIDTHS[i]}
          className={i > 0 ? 'text-right' : ''}
        >
          {heading}
        </Text>
      ))}
    </View>
  );
}

export function HourRow({
  hour,
  change,
  units,
}: {
  hour: WeatherHour;
  change: PressureChange | null;
  units: Units;
}): ReactElement {
  const formats = useFormats();
  const sharp = isSharp(change);
  const air = shown(hour.tempC, (celsius) =>
    String(roundTo(toShown(celsius, 'temperature', units), 0)),
  );
  const pressure = shown(hour.pressureHpa, (hpa) => hpa.toFixed(1));
  const trend = shown(change?.hpa, signedHpa);
  const humidity = shown(hour.humidity, (percent) => percent.toFixed(0));
  const wind = shown(hour.windMs, (speed) => windText(speed, hour.windDirDeg));
  const spoken = `${clockText(hour.time, formats)}: ${air}${unitSymbol('temperature', units)}, ${pressure} hPa, ${sharp ? 'sharp ' : ''}change ${trend}, wind ${wind}, humidity ${humidity}%`;
  return (
    <View
      testID={sharp ? 'weather-row-sharp' : 'weather-row'}
      accessible
      role="group"
      aria-label={spoken}
      className={`flex-row items-center rounded-lg px-2 py-2 ${sharp ? 'bg-sand' : 'bg-white'}`}
    >
      <Text {...CELL} strong style={WIDTHS[0]}>
        {clockText(hour.time, formats)}
      </Text>
      <Text {...CELL} style={WIDTHS[1]} className="text-right">
        {air}°
      </Text>
      <Text {...CELL} style={WIDTHS[2]} className="text-right">
        {pressure}
      </Text>
      <View style={WIDTHS[3]} className="flex-row items-center justify-end">
        {sharp && <Icon name="warning" size={12} tone="alarm" />}
        <Text {...CELL} strong={sharp} tone={sharp ? 'alarm' : 'ink'}>
          {trend}
        </Text>
      </View>
      <View style={WIDTHS[4]} className="flex-row items-center justify-end gap-0.5">
        {/* The arrow flies with the wind: a northerly points down. */}
        {hour.windDirDeg !== null && <Icon name="arrow-down" size={14} turnDeg={hour.windDirDeg} />}
        <Text {...CELL}>{shown(hour.windMs, (speed) => roundTo(speed, 1).toFixed(1))}</Text>
      </View>
      <Text {...CELL} style={WIDTHS[5]} className="text-right">
        {humidity}
      </Text>
    </View>
  );
}
