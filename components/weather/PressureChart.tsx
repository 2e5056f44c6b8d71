import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path, Text as SvgText } from 'react-native-svg';
import { useFormats } from '@/context/useFormats';
import { clockText, HOUR } from '@/utils/time';
import type { PressurePoint } from '@/utils/weather/pressure';
import { FONTS, palette } from '../theme';

const [HEIGHT, LEFT, RIGHT, TOP, BOTTOM] = [176, 36, 18, 24, 38];
const LABEL = { fill: palette.ink, fontFamily: FONTS.body, fontSize: 12 };

export function PressureChart({
  points,
  now,
}: {
  points: PressurePoint[];
  now: number;
}): ReactElement {
  const formats = useFormats();
  const [width, setWidth] = useState(0);
  const values = points.map(({ hpa }) => hpa);
  const [least, most] = [Math.min(...values), Math.max(...values)];
  // At least 6 hPa tall, so that a steady day looks steady.
  const step = Math.max(2, Math.ceil((most - least + 2) / 3));
  const floor = Math.round((least + most) / 2 - 1.5 * step);
  const start = points[0].time;
  const x = (time: number): number =>
    LEFT + ((time - start) / (24 * HOUR)) * (width - LEFT - RIGHT);
  const y = (hpa: number): number =>
    HEIGHT - BOTTOM - ((hpa - floor) / (3 * step)) * (HEIGHT - TOP - BOTTOM);
  // A gap in the data is a gap in the line. "h0" leaves a dot where an hour stands alone.
  const line = points
    .map(
      ({ time, hpa }, i) =>
        `${i > 0 && time - points[i - 1].time <= HOUR ? 'L' : 'M'}${x(time)} ${y(hpa)}h0`,
    )
    .join('');
  const summary = `Pressure over 24 hours from ${clockText(start, formats)}: lowest ${least.toFixed(1)}, highest ${most.toFixed(1)} hPa`;

  return (
    <View
      testID="pressure-chart"
      accessible
      role="img"
      aria-label={summary}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <SvgText {...LABEL} x={0} y={11}>
            hPa
          </SvgText>
          {[0, 1, 2, 3]
            .map((i) => floor + i * step)
            .map((hpa) => (
              <Fragment key={hpa}>
                <Line
                  x1={LEFT}
                  x2={width - RIGHT}
                  y1={y(hpa)}
                  y2={y(hpa)}
                  stroke={palette.ink}
                  strokeOpacity={0.2}
                />
                <SvgText {...LABEL} x={0} y={y(hpa) + 4}>
                  {hpa}
                </SvgText>
              </Fragment>
            ))}
          {[0, 6, 12, 18, 24]
            .map((hours) => start + hours * HOUR)
            .map((time) => (
              <SvgText key={time} {...LABEL} x={x(time)} y={HEIGHT - 20} textAnchor="middle">
                {clockText(time, formats)}
              </SvgText>
            ))}
          <SvgText {...LABEL} x={x(start + 12 * HOUR)} y={HEIGHT - 3} textAnchor="middle">
            local time
          </SvgText>
          <Line
            x1={x(now)}
            x2={x(now)}
            y1={TOP - 8}
            y2={HEIGHT - BOTTOM}
            stroke={palette.ink}
            strokeDasharray="4 3"
          />
          <SvgText
            {...LABEL}
            fontFamily={FONTS.strong}
            x={Math.max(x(now), LEFT + 6)}
            y={11}
            textAnchor="middle"
          >
            now
          </SvgText>
          <Path
            d={line}
            fill="none"
            stroke={palette.deep}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
