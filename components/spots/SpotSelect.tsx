import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useOrigin } from '@/context/useOrigin';
import { usePreferences } from '@/context/usePreferences';
import { useSortedSpots } from '@/context/useSortedSpots';
import { useSteadyPoint } from '@/context/useSteadyPoint';
import { orNone } from '@/utils/choices';
import { NO_FILTER, spotChoices } from '@/utils/spots/list';
import { counted } from '@/utils/text';
import { SearchInput } from '../Field';
import { Select, type SelectProps } from '../Select';
import { Text } from '../Text';

type Props = Omit<SelectProps<string>, 'choices'> & { none: string };

const SEARCH_FROM = 12;

/** Picks a spot, nearest first. With many spots, a search narrows the picker. */
export function SpotSelect({ none, ...select }: Props): ReactElement {
  const { units } = usePreferences();
  const from = useSteadyPoint(useOrigin().point);
  const spots = useSortedSpots(from, NO_FILTER);
  const [query, setQuery] = useState('');
  const searched = useDeferredValue(query);

  const { choices, matches } = useMemo(
    () => spotChoices(spots, searched, select.value, from, units),
    [spots, searched, select.value, from, units],
  );
  return (
    <View className="gap-1.5">
      <Select {...select} choices={orNone(none, choices)} />
      {spots.length >= SEARCH_FROM && (
        <SearchInput
          label={`Narrow the ${spots.length} spots by name`}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {query.trim() !== '' && (
        <Text size="small">{counted(matches, 'spot matches', 'spots match')}. Choose above.</Text>
      )}
    </View>
  );
}
