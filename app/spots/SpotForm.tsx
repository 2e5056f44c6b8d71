import { useState, type ReactElement } from 'react';
import { BaitField } from '@/components/form/BaitField';
import { MeasureField, SelectField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { useEntryForm } from '@/components/form/useEntryForm';
import { PositionFields } from '@/components/spots/PositionFields';
import { usePreferences } from '@/context/usePreferences';
import { useServices } from '@/context/useServices';
import { newId } from '@/services/storage/vault';
import { choicesOf } from '@/utils/choices';
import { readSpot, spotText } from '@/utils/forms/spot';
import type { Point } from '@/utils/geography';
import { BOTTOM_TYPES } from '@/utils/spots/spot';
import type { ScreenProps } from '../routes';

export default function SpotForm({ navigation, route }: ScreenProps<'SpotForm'>): ReactElement {
  const { start, accuracyM } = route.params;
  const { vault } = useServices();
  const { units } = usePreferences();
  const [id] = useState(() => start.id ?? newId());
  const [exact, setExact] = useState<Partial<Point>>({ lat: start.lat, lon: start.lon });

  const { form, entry } = useEntryForm({
    text: spotText(start, units),
    read: (text) => readSpot(text, { ...start, ...exact }, units),
    save: (fields) =>
      vault.spots.save({
        ...fields,
        id,
        createdAt: start.createdAt ?? Date.now(),
        updatedAt: Date.now(),
      }),
    leave: () => navigation.popTo('Tabs', { screen: 'Map', params: { show: { id } } }),
  });
  const { control } = form;
  const fromFix = accuracyM !== undefined;

  return (
    <FormScreen entry={entry} saveLabel="Save spot" saveID="spot-save">
      <TextField
        control={control}
        name="name"
        label="Name"
        testID="spot-name"
        autoFocus={!start.id}
        selectTextOnFocus={fromFix}
      />
      <PositionFields
        form={form}
        exact={exact}
        onExact={setExact}
        fix={fromFix ? { ...start, accuracyM } : undefined}
      />
      <MeasureField
        control={control}
        name="depthM"
        quantity="depth"
        label="Depth"
        testID="spot-depth"
      />
      <SelectField
        control={control}
        name="bottomType"
        label="Bottom type"
        testID="spot-bottom"
        choices={choicesOf(BOTTOM_TYPES)}
      />
      <BaitField control={control} name="bait" label="Bait" testID="spot-bait" />
      <TextField control={control} name="notes" label="Notes" testID="spot-notes" multiline />
    </FormScreen>
  );
}
