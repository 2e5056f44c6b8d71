import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { PhotoField } from '@/components/catches/PhotoField';
import { BaitField } from '@/components/form/BaitField';
import { DateField, MeasureField, SelectField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { SpotField } from '@/components/form/SpotField';
import { useEntryForm } from '@/components/form/useEntryForm';
import { usePreferences } from '@/context/usePreferences';
import { useServices } from '@/context/useServices';
import { useTarget } from '@/context/useTarget';
import { saveCatch } from '@/services/catchLog';
import { newId } from '@/services/storage/vault';
import type { Catch } from '@/utils/catches/catch';
import { SPECIES_CHOICES } from '@/utils/content/species';
import { catchText, readCatch } from '@/utils/forms/catch';
import type { ScreenProps } from '../routes';

const BLANK = {
  lengthCm: null,
  weightKg: null,
  photoUri: null,
  spotId: null,
  bait: null,
  notes: null,
  measuredWithRuler: false,
};

export default function CatchForm({ navigation, route }: ScreenProps<'CatchForm'>): ReactElement {
  const { vault } = useServices();
  const { units } = usePreferences();
  const { species } = useTarget();
  const [start] = useState<Catch>(() => ({
    ...BLANK,
    id: newId(),
    updatedAt: 0,
    species: species.id,
    caughtAt: Date.now(),
    ...route.params.start,
  }));
  const [copyingPhoto, setCopyingPhoto] = useState(false);
  const fromRuler = start.measuredWithRuler && !route.params.start.id;

  const { form, entry } = useEntryForm({
    text: catchText(start, units),
    read: (text) => readCatch(text, start, units, Date.now()),
    save: (fields) =>
      saveCatch(vault, {
        ...fields,
        id: start.id,
        updatedAt: Date.now(),
        measuredWithRuler: start.measuredWithRuler && fields.lengthCm === start.lengthCm,
      }),
    leave: () => (fromRuler ? navigation.popTo('Tabs', { screen: 'Stats' }) : navigation.goBack()),
  });
  const { control } = form;
  const {
    field: { value: photo, onChange: setPhoto },
  } = useController({ control, name: 'photoUri' });

  return (
    <FormScreen
      entry={entry}
      waiting={copyingPhoto}
      saveLabel={copyingPhoto ? 'Adding the photo…' : 'Save catch'}
      saveID="catch-save"
    >
      <SelectField
        control={control}
        name="species"
        label="Species"
        testID="catch-species"
        choices={SPECIES_CHOICES}
      />
      <View className="flex-row gap-2">
        <MeasureField
          control={control}
          name="lengthCm"
          quantity="length"
          label="Length"
          testID="catch-length"
          className="flex-1"
        />
        <MeasureField
          control={control}
          name="weightKg"
          quantity="weight"
          label="Weight"
          testID="catch-weight"
          className="flex-1"
        />
      </View>
      <PhotoField
        name={photo}
        onChange={setPhoto}
        onCopying={setCopyingPhoto}
        isSaved={(name) => vault.catches.peek(start.id)?.photoUri === name}
      />
      <SpotField control={control} name="spotId" label="Spot" testID="catch-spot" />
      <DateField
        control={control}
        name="caughtAt"
        label="Date and time"
        testID="catch-time"
        withTime
      />
      <BaitField control={control} name="bait" label="Bait" testID="catch-bait" />
      <TextField control={control} name="notes" label="Notes" testID="catch-notes" multiline />
    </FormScreen>
  );
}
