import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { BiteCard } from '@/components/dashboard/BiteCard';
import { FactorCard } from '@/components/dashboard/FactorCard';
import { HourStrip } from '@/components/dashboard/HourStrip';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { placeText } from '@/components/place/placeText';
import { UsePositionButton } from '@/components/place/UsePositionButton';
import { Select } from '@/components/Select';
import { RefreshButton } from '@/components/weather/RefreshButton';
import { WeatherCredit } from '@/components/weather/WeatherCredit';
import { usePreferences } from '@/context/launcher';

import { useBiteInput, useTarget } from '@/context/targetSpecies';
import { useWeatherStatus } from '@/context/useWeatherStatus';
import type { Place } from '@/services/location/places';
import { comingPeriods } from '@/utils/astronomy';
import { adviceText, comingHours } from '@/utils/bite/outlook';
import { SPECIES_CHOICES } from '@/utils/species';
import { dataAgeText, weatherNotice } from '@/utils/weather/status';
import type { TabProps } from '../routes';

type Props = Pick<TabProps<'Dashboard'>, 'navigation'> & { place: Place; shortcuts: ReactNode };

/** The dashboard once there is a place to forecast for. */
export default function Outlook({ place, navigation, shortcuts }: Props): ReactElement {
  const { units } = usePreferences();
  const { species, aimAt } = useTarget();
  const status = useWeatherStatus(place);
  const input = useBiteInput(place.lat, status.snapshot);
  // The index is drawn first, and what lies below it a moment later.
  const detailed = useDeferredValue(true, false);

  const periods = comingPeriods(place, input.now);
  const hours = comingHours(input, periods);
  const { bite } = hours[0];
  const { name, detail } = placeText(place, input.now);

  return (
    <>
      <ListRow
        testID="forecast-place"
        icon="location"
        title={name}
        detail={detail}
        onPress={() => navigation.navigate('Place')}
      />
      <BiteCard
        bite={bite}
        lat={place.lat}
        periods={periods}
        advice={adviceText(hours, input.now)}
        age={dataAgeText(status)}
        notice={<Notice testID="forecast-notice" text={weatherNotice(status, units)} />}
      >
        <View className="flex-row items-center gap-2">
          <Select
            testID="species-picker"
            label="Target species"
            className="flex-1"
            choices={SPECIES_CHOICES}
            value={species.id}
            onChange={aimAt}
          />
          <RefreshButton testID="forecast-refresh" />
        </View>
      </BiteCard>
      {place.kind !== 'position' && <UsePositionButton testID="forecast-my-position" />}
      {detailed && (
        <>
          <HourStrip hours={hours} />
          {shortcuts}
          <FactorCard
            bite={bite}
            species={species}
            onOpen={(factor) => navigation.navigate(factor === 'water' ? 'Water' : 'Weather')}
          />
          <WeatherCredit />
        </>
      )}
    </>
  );
}
