import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { SIGNED_KEYBOARD } from '@/components/Field';
import { MeasureField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { useEntryForm } from '@/components/form/useEntryForm';
import { Text } from '@/components/Text';
import { useCoreServices } from '@/context/useCoreServices';
import { useNow } from '@/context/useNow';
import { usePreferences } from '@/context/usePreferences';
import { readWater } from '@/utils/forms/water';
import { amountText } from '@/utils/units';
import { waterDateText } from '@/utils/weather/water';
import type { ScreenProps } from '../routes';

export default function WaterForm({ navigation }: ScreenProps<'Water'>): ReactElement {
  const { preferences } = useCoreServices();
  const { units, manualWaterTempC, manualWaterSetAt } = usePreferences();
  const now = useNow();
  const { form, entry } = useEntryForm({
    text: { manualWaterTempC: amountText(manualWaterTempC, 'temperature', units) },
    read: (text) => readWater(text.manualWaterTempC, manualWaterTempC, units),
    save: (fields) =>
      preferences.change({
        ...fields,
        manualWaterSetAt: fields.manualWaterTempC === null ? null : Date.now(),
      }),
    leave: navigation.goBack,
  });
  function clear(): void {
    form.setValue('manualWaterTempC', '');
    entry.submit();
  }

  return (
    <FormScreen entry={entry} saveLabel="Save" saveID="water-save">
      <Text>
        Forecasts give the water temperature only at sea. For a lake or river, enter what you
        measured.
      </Text>
      <MeasureField
        {...SIGNED_KEYBOARD}
        control={form.control}
        name="manualWaterTempC"
        quantity="temperature"
        label="Water temperature"
        testID="water-temp"
      />
      {manualWaterTempC !== null && (
        <Text testID="water-date" size="small" strong>
          You set it {waterDateText(manualWaterSetAt, now)}. Saving dates it today.
        </Text>
      )}
      <Text size="small" tone="slate">
        Your value counts wherever the forecast has no water temperature of its own. With no
        weather, the index is moon and season only, and leaves it out. After 14 days the dashboard
        asks whether it still holds.
      </Text>
      {manualWaterTempC !== null && (
        <Button testID="water-clear" label="Clear it" onPress={clear} />
      )}
    </FormScreen>
  );
}
