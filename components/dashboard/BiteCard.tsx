import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useFormats } from '@/context/useFormats';
import type { FeedingPeriod } from '@/utils/astronomy';
import type { Bite } from '@/utils/bite/forecast';
import { moonText } from '@/utils/bite/readings';
import type { Formats } from '@/utils/formats';
import { capitalised } from '@/utils/text';
import { skyClockText, relativeDayText, spanText } from '@/utils/time';
import { trendOf } from '@/utils/weather/pressure';
import { Card } from '../Card';
import { Fact } from '../Fact';
import { Icon } from '../Icon';
import { MoonIcon } from '../MoonIcon';
import { Text } from '../Text';
import { GRADE_TONES } from '../theme';

type Props = {
  bite: Bite;
  lat: number;
  periods: FeedingPeriod[];
  advice: string;
  age: string;
  notice: ReactNode;
  children: ReactNode;
};

const ARROWS = { rising: -45, steady: 0, falling: 45 };

function nextText(
  periods: FeedingPeriod[],
  kind: FeedingPeriod['kind'],
  now: number,
  formats: Formats,
): string {
  const next = periods.find((period) => period.kind === kind);
  if (!next) return 'None within two days';
  return next.start <= now
    ? `Now, until ${skyClockText(next.end, formats)}`
    : `${capitalised(relativeDayText(next.start, now))} ${spanText(next, formats)}`;
}

export function BiteCard({
  bite,
  lat,
  periods,
  advice,
  age,
  notice,
  children,
}: Props): ReactElement {
  const formats = useFormats();
  const tone = GRADE_TONES[bite.grade];
  const trend = bite.pressureChangeHpa === null ? null : trendOf(bite.pressureChangeHpa);
  return (
    <Card>
      {children}
      <View className="flex-row items-center justify-center gap-3">
        <Text testID="bite-index" size="giant" strong tone={tone} maxFontSizeMultiplier={1.1}>
          {bite.index}
        </Text>
        <View className="shrink">
          <Text testID="bite-label" size="huge" strong tone={tone} maxFontSizeMultiplier={1.2}>
            {bite.grade}
          </Text>
          <Text size="small" tone="slate">
            {bite.hour ? 'bite, out of 100' : 'by moon and season'}
          </Text>
        </View>
      </View>
      <Text testID="bite-advice" strong className="text-center">
        {advice}
      </Text>
      <Text testID="data-age" size="small" tone="slate" className="text-center">
        {age}
      </Text>
      {notice}
      <View className="mt-1 gap-1 border-t border-ink/20 pt-3">
        <Fact
          testID="pressure-trend"
          label="Pressure"
          value={capitalised(trend ?? 'unknown')}
          icon={trend && <Icon name="arrow-forward" size={20} turnDeg={ARROWS[trend]} />}
        />
        <Fact
          label="Moon"
          value={moonText(bite.phase)}
          icon={<MoonIcon phase={bite.phase} lat={lat} />}
        />
        <Fact
          testID="next-major"
          label="Next major"
          value={nextText(periods, 'major', bite.time, formats)}
        />
        <Fact
          testID="next-minor"
          label="Next minor"
          value={nextText(periods, 'minor', bite.time, formats)}
        />
      </View>
    </Card>
  );
}
