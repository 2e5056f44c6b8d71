import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useFormats } from '@/context/useFormats';
import { bestWindow, type OutlookHour } from '@/utils/bite/outlook';
import { clockText } from '@/utils/time';
import { Card } from '../Card';
import { Fishes } from '../Icon';
import { Text } from '../Text';
import { GRADE_TONES, palette } from '../theme';

const BAR_HEIGHT = 56;

function Hour({
  hour,
  first,
  best,
}: {
  hour: OutlookHour;
  first: boolean;
  best: boolean;
}): ReactElement {
  const formats = useFormats();
  const { bite, feeding, start } = hour;
  const colour = palette[GRADE_TONES[bite.grade]];
  const spoken = [
    `${clockText(start, formats)}: ${bite.index}, ${bite.grade}`,
    feeding && `${feeding} period`,
    best && 'best window',
    !bite.hour && 'no weather',
  ];
  return (
    <View
      testID="strip-hour"
      accessible
      role="img"
      aria-label={spoken.filter(Boolean).join(', ')}
      className={`min-w-11 items-center px-0.5 py-1 ${best ? 'bg-white' : ''}`}
    >
      <Text size="small" strong>
        {bite.index}
      </Text>
      <View style={{ height: BAR_HEIGHT }} className="justify-end">
        <View
          className="w-6 rounded-t-md border-2"
          style={{
            height: (BAR_HEIGHT * bite.index) / 100,
            borderColor: colour,
            backgroundColor: bite.hour ? colour : undefined,
          }}
        />
      </View>
      <Text size="tiny" strong={first}>
        {first ? 'Now' : clockText(start, formats)}
      </Text>
      {feeding && <Fishes count={feeding === 'major' ? 2 : 1} />}
    </View>
  );
}

export function HourStrip({ hours }: { hours: OutlookHour[] }): ReactElement {
  const best = bestWindow(hours);
  return (
    <Card title="Next 24 hours">
      <ScrollView horizontal tabIndex={0} aria-label="The index, hour by hour" role="group">
        {hours.map((hour, i) => (
          <Hour key={hour.start} hour={hour} first={i === 0} best={best.includes(hour)} />
        ))}
      </ScrollView>
      <Text size="tiny" tone="slate">
        Two fish mark a major feeding period, and one a minor. The best window is on white.
        {hours.some(({ bite }) => !bite.hour) && ' Hollow bars are by moon and season only.'}
      </Text>
    </Card>
  );
}
