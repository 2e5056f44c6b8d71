import { useEffect, useEffectEvent, useState } from 'react';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useTask } from '@/context/useTask';
import type { FormResult } from '@/utils/forms/fields';

type Options<Text, Value> = {
  text: Text;
  /** Changes to `text` that were made before the form opened. */
  typed?: Text;
  read: (text: Text) => FormResult<Value>;
  save: (value: Value) => Promise<unknown>;
  /** Leaves the screen. It runs once the guard against leaving is down. */
  leave: () => void;
};

export type Entry = {
  changed: boolean;
  finished: boolean;
  /** From when the values have passed until they are stored. The form is inert meanwhile. */
  saving: boolean;
  problem: string | null;
  submit: () => void;
  /** Leaves without saving or asking, as after a delete. */
  finish: () => void;
};

/** A form whose rules live in `utils/forms`. It checks on blur and on save, and saves once. */
export function useEntryForm<Text extends FieldValues, Value>({
  text,
  typed,
  read,
  save,
  leave,
}: Options<Text, Value>): { form: UseFormReturn<Text>; entry: Entry } {
  const form = useForm<Text>({
    defaultValues: { ...text, ...typed } as DefaultValues<Text>,
    mode: 'onTouched',
    resolver: (values) => {
      const reading = read(values);
      if ('value' in reading) return { values, errors: {} };
      const errors = Object.entries(reading.error).map(([name, message]) => [
        name,
        { type: 'validate', message },
      ]);
      return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Text> };
    },
  });
  const { isDirty } = useFormState({ control: form.control });
  const task = useTask();
  const [resumed] = useState(typed !== undefined);
  const [saving, setSaving] = useState(false);
  const [finished, setFinished] = useState(false);

  const onFinished = useEffectEvent(leave);
  useEffect(() => {
    if (finished) onFinished();
  }, [finished]);

  async function saveValid(values: Text): Promise<void> {
    const reading = read(values);
    if (finished || !('value' in reading)) return;
    Keyboard.dismiss();
    setSaving(true);
    await save(reading.value)
      .then(() => setFinished(true))
      .finally(() => setSaving(false));
  }

  const entry: Entry = {
    changed: isDirty || resumed,
    finished,
    saving,
    problem: task.problem,
    submit: () => task.run(form.handleSubmit(saveValid)),
    finish: () => setFinished(true),
  };
  return { form, entry };
}
