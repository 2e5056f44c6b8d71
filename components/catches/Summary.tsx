import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePreferences } from '@/context/usePreferences';
import { rankBaits } from '@/utils/catches/baits';
import type { Catch } from '@/utils/catches/catch';
import { tallyMonths, tallySpecies, type MonthTally } from '@/utils/catches/statistics';
import { sizeText } from '@/utils/catches/words';
import { speciesName } from '@/utils/content/species';
import { counted } from '@/utils/text';
import { Card } from '../Card';
import { Text } from '../Text';

const BAR_HEIGHT = 64;

function MonthChart({ months }: { months: MonthTally[] }): ReactElement {
  const most = Math.max(...months.map(({ count }) => count));
  return (
    <Card title="Catches per month">
      <View className="flex-row items-end gap-0.5">
        {months.map(({ start, count }) => (
          <View
            key={start}
            testID="stats-month"
            accessible
            role="img"
            aria-label={`${format(start, 'MMMM yyyy')}: ${count}`}
            className="flex-1 items-center"
          >
            <Text
              size="tiny"
              strong
              allowFontScaling={false}
              style={{ fontSize: most > 99 ? 9 : 12 }}
            >
              {count || ''}
            </Text>
            <View
              className="w-full rounded-t bg-ink"
              style={{ height: 1 + (BAR_HEIGHT * count) / most }}
            />
            <Text size="tiny" maxFontSizeMultiplier={1.3}>
              {format(start, 'MMMMM')}
            </Text>
          </View>
        ))}
      </View>
      <Text size="tiny" tone="slate" className="text-center">
        {format(months[0].start, 'MMM yyyy')} to{' '}
        {format(months[months.length - 1].start, 'MMM yyyy')}
      </Text>
    </Card>
  );
}

/** Figures for one or more catches, newest first. */
export function Summary({ catches }: { catches: Catch[] }): ReactElement {
  const { units } = usePreferences();
  const [bait] = rankBaits(catches);
  return (
    <>
      <Card title="By species">
        {tallySpecies(catches).map(({ species, count, largest }) => (
          <View
            key={species}
            testID={`stats-species-${species}`}
            className="flex-row flex-wrap items-baseline justify-between gap-x-3"
          >
            <Text strong>
              {speciesName(species)} × {count}{' '}
            </Text>
            <Text size="small">
              {largest.lengthCm || largest.weightKg ? 'largest ' : ''}
              {sizeText(largest, units)}
            </Text>
          </View>
        ))}
      </Card>
      <MonthChart months={tallyMonths(catches)} />
      <Card title="Best bait">
        <Text testID="stats-bait" strong={!!bait}>
          {bait
            ? `${bait.name}, with ${counted(bait.count, 'catch', 'catches')}`
            : 'Note the bait with each catch to find out.'}
        </Text>
      </Card>
    </>
  );
}
