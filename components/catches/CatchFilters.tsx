import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '@/context/useNow';
import type { Catch } from '@/utils/catches/catch';
import { kindChoices, periodChoices, type CatchFilter } from '@/utils/catches/filter';
import { orNone } from '@/utils/choices';
import { Select } from '../Select';
import { SpotSelect } from '../spots/SpotSelect';
import { useLater } from '../useLater';

type Props = { catches: Catch[]; filter: CatchFilter; onChange: (filter: CatchFilter) => void };

const ALL_SPOTS = 'All spots';

/** The pickers are drawn at once. Reading the catches and spots for their choices can wait. */
export function CatchFilters({ catches, filter, onChange }: Props): ReactElement {
  const now = useNow();
  const later = useDeferredValue(useLater() ? catches : null);
  const { kind, period } = filter;
  const spot = {
    testID: 'filter-spot',
    label: 'Spot',
    value: filter.spotId,
    onChange: (spotId: string) => onChange({ ...filter, spotId }),
  };
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-1.5">
        <Select
          testID="filter-species"
          label="Species"
          className="flex-1"
          choices={orNone('All species', later ? kindChoices(later, kind) : [])}
          value={kind}
          onChange={(picked) => onChange({ ...filter, kind: picked })}
        />
        <Select
          testID="filter-period"
          label="Period"
          className="flex-1"
          choices={periodChoices(catches, period, now)}
          value={period}
          onChange={(picked) => onChange({ ...filter, period: picked })}
        />
      </View>
      {later ? (
        <SpotSelect {...spot} none={ALL_SPOTS} />
      ) : (
        <Select {...spot} choices={orNone(ALL_SPOTS, [])} />
      )}
    </View>
  );
}
