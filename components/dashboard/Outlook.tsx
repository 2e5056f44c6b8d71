import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useBiteInput } from '@/context/useBiteInput';
import { useFormats } from '@/context/useFormats';
import { useTarget } from '@/context/useTarget';
import { useWeatherStatus } from '@/context/useWeatherStatus';
import type { Place } from '@/services/location/places';
import { comingPeriods } from '@/utils/astronomy';
import { adviceText, comingHours } from '@/utils/bite/outlook';
import { SPECIES_CHOICES } from '@/utils/content/species';
import { dataAgeText, weatherNotice } from '@/utils/weather/status';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { placeText } from '../place/placeText';
import { UsePositionButton } from '../place/UsePositionButton';
import { Select } from '../Select';
import { RefreshButton } from '../weather/RefreshButton';
import { WeatherCredit } from '../weather/WeatherCredit';
import { BiteCard } from './BiteCard';
import { FactorCard } from './FactorCard';
import { HourStrip } from './HourStrip';

type Props = {
  place: Place;
  shortcuts: ReactNode;
  onOpen: (screen: 'Place' | 'Water' | 'Weather') => void;
};

/** The dashboard once there is a place to forecast for. */
export function Outlook({ place, onOpen, shortcuts }: Props): ReactElement {
  const formats = useFormats();
  const { units } = formats;
  const { species, aimAt } = useTarget();
  const status = useWeatherStatus(place);
  const input = useBiteInput(place.lat, status.snapshot);
  // The index is drawn first, and what lies below it a moment later.
  const detailed = useDeferredValue(true, false);

  const periods = comingPeriods(place, input.now);
  const hours = comingHours(input, periods);
  const { bite } = hours[0];
  const { name, detail } = placeText(place, input.now, formats);

  return (
    <>
      <ListRow
        testID="forecast-place"
        icon="location"
        title={name}
        detail={detail}
        onPress={() => onOpen('Place')}
      />
      <BiteCard
        bite={bite}
        lat={place.lat}
        periods={periods}
        advice={adviceText(hours, input.now, formats)}
        age={dataAgeText(status, formats)}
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
            onOpen={(factor) => onOpen(factor === 'water' ? 'Water' : 'Weather')}
          />
          <WeatherCredit />
        </>
      )}
    </>
  );
}
