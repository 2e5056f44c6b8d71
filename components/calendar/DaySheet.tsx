import type { ReactElement } from 'react';
import { useFormats } from '@/context/useFormats';
import { useSpot } from '@/context/useSpot';
import { zoneName } from '@/services/clock';
import { bodiesUp, calendarDays, type SkyEvent } from '@/utils/astronomy';
import { moonText } from '@/utils/bite/readings';
import type { Point } from '@/utils/geography';
import type { Plan } from '@/utils/plans/plan';
import { skyClockText, dayText, spanText, type CalendarDate } from '@/utils/time';
import { Button } from '../Button';
import { Fact } from '../Fact';
import { Fishes } from '../Icon';
import { ListRow } from '../ListRow';
import { MoonIcon } from '../MoonIcon';
import { Sheet } from '../Sheet';
import { Heading, Text } from '../Text';
import { dayPhaseName } from './MonthGrid';

type Props = {
  place: Point;
  date: CalendarDate;
  plans: Plan[];
  onPlan: (plan: { id: string } | { date: CalendarDate }) => void;
  onClose: () => void;
};

function PlanRow({ plan, onPress }: { plan: Plan; onPress: () => void }): ReactElement {
  return (
    <ListRow
      testID="plan-row"
      title={plan.note}
      detail={useSpot(plan.spotId)?.name ?? 'No spot'}
      onPress={onPress}
    />
  );
}

export function DaySheet({ place, date, plans, onPlan, onClose }: Props): ReactElement {
  const formats = useFormats();
  const [day] = calendarDays(place, [date]);
  const up = bodiesUp(place.lat, place.lon, day.start);
  const times = (kind: SkyEvent['kind']): string =>
    day.events
      .filter((event) => event.kind === kind)
      .map(({ time }) => skyClockText(time.getTime(), formats))
      .join(' and ');
  const crossing = (body: 'sun' | 'moon', way: 'rise' | 'set'): string =>
    times(`${body}${way}`) ||
    (times(`${body}rise`) || times(`${body}set`)
      ? 'None this day'
      : up[body]
        ? 'Up all day'
        : 'Down all day');

  return (
    <Sheet
      testID="day-sheet"
      title={dayText(day.start)}
      onClose={onClose}
      footer={
        <Button
          testID="plan-add"
          kind="main"
          icon="add"
          label="Add a plan"
          onPress={() => onPlan({ date })}
        />
      }
    >
      <Fact
        testID="day-rating"
        label="Rating"
        value={`${day.rating} of 4`}
        icon={<Fishes count={day.rating} />}
      />
      <Fact
        label="Moon"
        value={
          day.syzygy
            ? `${dayPhaseName(day)} at ${skyClockText(day.syzygy.time, formats)}`
            : moonText(day.moonPhase)
        }
        icon={<MoonIcon phase={day.moonPhase} lat={place.lat} />}
      />
      <Fact
        testID="day-majors"
        label="Major periods"
        value={day.majors.map((period) => spanText(period, formats)).join('\n') || 'None this day'}
      />
      <Fact
        testID="day-minors"
        label="Minor periods"
        value={day.minors.map((period) => spanText(period, formats)).join('\n') || 'None this day'}
      />
      <Fact testID="day-sunrise" label="Sunrise" value={crossing('sun', 'rise')} />
      <Fact testID="day-sunset" label="Sunset" value={crossing('sun', 'set')} />
      <Fact testID="day-moonrise" label="Moonrise" value={crossing('moon', 'rise')} />
      <Fact testID="day-moonset" label="Moonset" value={crossing('moon', 'set')} />
      <Fact
        testID="day-transit"
        label="Moon overhead"
        value={times('transit') || 'None this day'}
      />
      <Fact
        testID="day-underfoot"
        label="Moon underfoot"
        value={times('underfoot') || 'None this day'}
      />
      <Text size="small" tone="slate">
        Times are in this device’s zone, {zoneName()}.
      </Text>
      {plans.length > 0 && <Heading>Plans</Heading>}
      {plans.map((plan) => (
        <PlanRow key={plan.id} plan={plan} onPress={() => onPlan({ id: plan.id })} />
      ))}
    </Sheet>
  );
}
