import { useEffect, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { PhotoField } from '@/components/catches/PhotoField';
import { BaitField } from '@/components/form/BaitField';
import { DateField, MeasureField, SelectField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { SpotField } from '@/components/form/SpotField';
import { useEntryForm } from '@/components/form/useEntryForm';
import { usePreferences } from '@/context/usePreferences';
import { useRecord } from '@/context/useRecord';
import { useServices } from '@/context/useServices';
import { useTarget } from '@/context/useTarget';
import type { Catch } from '@/utils/catches/catch';
import { speciesChoicesWith } from '@/utils/content/species';
import { catchText, readCatch, type CatchFields } from '@/utils/forms/catch';
import type { ScreenProps } from '../routes';

const BLANK = {
  weightKg: null,
  photoUri: null,
  bait: null,
  notes: null,
};

type Props = ScreenProps<'CatchForm'> & { stored: Catch | null };

function Form({ navigation, route, stored }: Props): ReactElement {
  const { catches, catchDrafts } = useServices();
  const { units } = usePreferences();
  const { species } = useTarget();
  const { id, spotId = null, rulerCm, recovered } = route.params;
  const [start] = useState<CatchFields>(
    () =>
      stored ?? {
        ...BLANK,
        species: species.id,
        caughtAt: Date.now(),
        spotId,
        lengthCm: rulerCm ?? null,
      },
  );
  const [copyingPhoto, setCopyingPhoto] = useState(false);
  const byRuler = stored?.measuredWithRuler ?? rulerCm !== undefined;
  useEffect(() => (recovered ? () => catchDrafts.forget() : undefined), [recovered, catchDrafts]);

  const { form, entry } = useEntryForm({
    text: catchText(start, units),
    typed: recovered ? catchDrafts.recovered?.text : undefined,
    read: (text) => readCatch(text, start, units, Date.now()),
    save(fields) {
      const all = { ...fields, measuredWithRuler: byRuler && fields.lengthCm === start.lengthCm };
      return id ? catches.update(id, all) : catches.add(all);
    },
    leave: () =>
      rulerCm === undefined ? navigation.goBack() : navigation.popTo('Tabs', { screen: 'Stats' }),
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
        choices={speciesChoicesWith(start.species)}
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
        id={photo}
        onChange={setPhoto}
        onCopying={setCopyingPhoto}
        draft={() => ({ id, rulerCm, text: form.getValues() })}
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

export default function CatchForm(props: ScreenProps<'CatchForm'>): ReactElement | null {
  const { id } = props.route.params;
  const stored = useRecord(useServices().catches, id);
  return id && !stored ? null : <Form {...props} stored={stored} />;
}
