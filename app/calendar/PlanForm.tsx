import { useState, type ReactElement } from 'react';
import { DeleteButton } from '@/components/DeleteButton';
import { DateField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { SpotField } from '@/components/form/SpotField';
import { useEntryForm } from '@/components/form/useEntryForm';
import { useServices } from '@/context/useServices';
import { newId } from '@/services/storage/vault';
import { readPlan } from '@/utils/forms/plan';
import { daySpan, DAY } from '@/utils/time';
import type { ScreenProps } from '../routes';

export default function PlanForm({ navigation, route }: ScreenProps<'PlanForm'>): ReactElement {
  const { start } = route.params;
  const plan = 'id' in start ? start : null;
  const { plans } = useServices().vault;
  const [id] = useState(() => plan?.id ?? newId());
  const { form, entry } = useEntryForm({
    // Midday keeps to its date if the zone changes while the form is open.
    text: {
      date: daySpan(start.date).start + DAY / 2,
      note: plan?.note ?? '',
      spotId: plan?.spotId ?? '',
    },
    read: readPlan,
    save: (fields) => plans.save({ ...fields, id, updatedAt: Date.now() }),
    leave: navigation.goBack,
  });
  const { control } = form;

  return (
    <FormScreen entry={entry} saveLabel="Save plan" saveID="plan-save">
      <DateField control={control} name="date" label="Date" testID="plan-date" />
      <TextField control={control} name="note" label="Note" testID="plan-note" multiline />
      <SpotField control={control} name="spotId" label="Spot" testID="plan-spot" />
      {plan && (
        <DeleteButton
          testID="plan-delete"
          label="Delete plan"
          question="Delete this plan?"
          consequence="This cannot be undone."
          onConfirm={() => plans.remove(id).then(entry.finish)}
        />
      )}
    </FormScreen>
  );
}
