import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { SIGNED_KEYBOARD } from '@/components/Field';
import { MeasureField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { useEntryForm } from '@/components/form/useEntryForm';
import { Text } from '@/components/Text';
import { useCoreServices } from '@/context/useCoreServices';
import { usePreferences } from '@/context/usePreferences';
import { readWater } from '@/utils/forms/water';
import { amountText } from '@/utils/units';
import type { ScreenProps } from '../routes';

export default function WaterForm({ navigation }: ScreenProps<'Water'>): ReactElement {
  const { preferences } = useCoreServices();
  const { units, manualWaterTempC } = usePreferences();
  const { form, entry } = useEntryForm({
    text: { manualWaterTempC: amountText(manualWaterTempC, 'temperature', units) },
    read: (text) => readWater(text.manualWaterTempC, manualWaterTempC, units),
    save: (fields) => preferences.change(fields),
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
        measured. It counts at every place, until you clear it.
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
        <Button testID="water-clear" label="Clear it" onPress={clear} />
      )}
    </FormScreen>
  );
}
