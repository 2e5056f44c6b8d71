import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { DaySheet } from '@/components/calendar/DaySheet';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { useOpenDay } from '@/components/calendar/useOpenDay';
import { LoadState } from '@/components/LoadState';
import { Notice } from '@/components/Notice';
import { PickPointButton } from '@/components/place/PickPointButton';
import { placeText } from '@/components/place/placeText';
import { UsePositionButton } from '@/components/place/UsePositionButton';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useLater } from '@/components/useLater';
import { useForecast } from '@/context/useForecast';
import { useFormats } from '@/context/useFormats';
import { useNow } from '@/context/useNow';
import { usePlans } from '@/context/usePlans';
import { useZoneKey } from '@/context/useZoneKey';
import { calendarDate } from '@/utils/time';
import type { TabProps } from '../routes';

/** This month and three more always reach 12 weeks ahead. */
const MONTHS = 4;

/** Seven columns of 44 points need nearly all of a 320-point screen. */
const NARROW = { paddingHorizontal: 4 };

export default function Calendar({ navigation }: TabProps<'Calendar'>): ReactElement {
  const formats = useFormats();
  const { place } = useForecast();
  const plans = usePlans();
  const now = useNow();
  const zone = useZoneKey();
  const [open, setOpen] = useOpenDay();
  const [earlier, setEarlier] = useState(0);
  const [later, setLater] = useState(MONTHS);
  // This month is drawn first, and the others a moment later.
  const count = earlier + (useLater() ? later : 1);
  const planned = new Set(plans.items.map(({ date }) => date));
  const placeName = place && placeText(place, now, formats).name;

  const months = Array.from({ length: count }, (_, i) =>
    calendarDate(addMonths(startOfMonth(now), i - earlier)),
  );
  return (
    <Screen contentContainerStyle={NARROW}>
      <View className="gap-2 px-2">
        {place ? (
          <Text size="small">
            <Text size="small" strong>
              {placeName}.
            </Text>{' '}
            The fish rate each day’s moon.
          </Text>
        ) : (
          <Notice text="The ratings and times need a place.">
            <UsePositionButton />
            <PickPointButton />
          </Notice>
        )}
        <View className="flex-row flex-wrap gap-2">
          <Button
            testID="plans-open"
            icon="bookmark-outline"
            label="Coming plans"
            className="grow"
            onPress={() => navigation.navigate('ComingPlans')}
          />
          <Button label="Earlier" className="grow" onPress={() => setEarlier(earlier + 1)} />
        </View>
      </View>
      {(plans.loaded || plans.problem) && <LoadState records={plans} many="plans" />}
      {months.map((first) => (
        <MonthGrid
          key={`${first} ${zone}`}
          place={place}
          first={first}
          today={calendarDate(now)}
          planned={planned}
          onOpen={setOpen}
        />
      ))}
      <Button label="Later" className="mx-2" onPress={() => setLater(later + 1)} />
      {open && (
        <DaySheet
          key={zone}
          place={place}
          placeName={placeName}
          date={open}
          plans={plans.items.filter(({ date }) => date === open)}
          onPlan={(plan) => navigation.navigate('PlanForm', plan)}
          onClose={() => setOpen(null)}
        />
      )}
    </Screen>
  );
}
