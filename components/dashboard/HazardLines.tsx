import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormats } from '@/context/useFormats';
import type { DayAdvice } from '@/utils/bite/advice';
import { hazardCautions } from '@/utils/bite/cautions';
import { Icon } from '../Icon';
import { Text } from '../Text';

type Props = { day: Pick<DayAdvice, 'hazards' | 'span'>; size: 'tiny' | 'small'; testID: string };

/** A day's hazards, a line each, for a row of a list. */
export function HazardLines({ day, size, testID }: Props): ReactNode {
  return hazardCautions(day.hazards, day.span.start, useFormats()).map(({ line }) => (
    <View key={line} className="flex-row items-center gap-1">
      <Icon name="warning" size={14} tone="alarm" />
      <Text testID={testID} size={size} strong tone="alarm" className="shrink">
        {line}
      </Text>
    </View>
  ));
}
