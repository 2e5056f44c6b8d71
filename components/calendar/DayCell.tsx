import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { CalendarDay } from '@/utils/astronomy';
import { dayPhaseName } from '@/utils/plans/day';
import { dayText, type CalendarDate } from '@/utils/time';
import { Fishes, Icon } from '../Icon';
import { MoonIcon } from '../MoonIcon';
import { Tappable } from '../Tappable';
import { FONTS, palette } from '../theme';

// As few views as can be, and plain styles inside, since a month of these mounts in one frame.

type Props = {
  day: CalendarDay;
  lat: number;
  rated: boolean;
  today: CalendarDate;
  planned: boolean;
  onOpen: (date: CalendarDate) => void;
};

export const COLUMN = { width: '14.285%' } as const;

export function DayCell({ day, lat, rated, today, planned, onOpen }: Props): ReactElement {
  const { date, rating } = day;
  return (
    <Tappable
      testID={`day-${date}`}
      role="button"
      aria-label={`${dayText(day.start)}, ${dayPhaseName(day)}${rated ? `, ${rating} of 4 fish` : ''}${planned ? ', has a plan' : ''}`}
      onPress={() => onOpen(date)}
      style={COLUMN}
      className={`items-center gap-0.5 border-t border-ink/20 py-1 active:opacity-60 ${date === today ? 'bg-white' : ''}`}
    >
      <Text
        style={[styles.number, date < today && styles.past, date === today && styles.today]}
        maxFontSizeMultiplier={1.3}
      >
        {Number(date.slice(8))}
        {planned && <Icon name="bookmark" size={12} tone="alarm" />}
      </Text>
      <MoonIcon phase={day.moonPhase} lat={lat} />
      {rated && <Fishes stacked count={rating} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  number: { fontFamily: FONTS.strong, fontSize: 14, lineHeight: 20, color: palette.ink },
  past: { fontFamily: FONTS.body },
  today: { textDecorationLine: 'underline' },
});
