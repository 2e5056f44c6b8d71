import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTask } from '@/context/useTask';
import { dropPhoto } from '@/services/catchLog';
import { choosePhoto, importPhoto, type PhotoSource } from '@/services/photos/importPhoto';
import { Button } from '../Button';
import { Labelled } from '../Field';
import { Notice } from '../Notice';
import { Photo } from './Photo';

type Props = {
  /** An empty name is no photo. */
  name: string;
  onChange: (name: string) => void;
  /** Whether a photo belongs to the stored catch. Any other is removed once it is not wanted. */
  isSaved: (name: string) => boolean;
  /** Told while a chosen photo is being copied, when a save would leave it out. */
  onCopying: (copying: boolean) => void;
};

export function PhotoField({ name, onChange, isSaved, onCopying }: Props): ReactElement {
  const task = useTask();
  const draft = useRef({ name: '', open: true, isSaved });
  useEffect(() => {
    const current = draft.current;
    current.open = true;
    return () => {
      current.open = false;
      if (!current.isSaved(current.name)) void dropPhoto(current.name);
    };
  }, []);

  async function replace(next: string): Promise<void> {
    if (!draft.current.open) return dropPhoto(next);
    const previous = draft.current.name;
    draft.current.name = next;
    onChange(next);
    await dropPhoto(previous);
  }
  const add = (source: PhotoSource): void =>
    task.run(async () => {
      const original = await choosePhoto(source);
      if (!original) return;
      onCopying(true);
      await importPhoto(original)
        .then(replace)
        .finally(() => onCopying(false));
    });

  return (
    <Labelled label="Photo">
      <View className="gap-2">
        {name !== '' && <Photo name={name} />}
        <View className="flex-row flex-wrap gap-2">
          <Button
            testID="catch-camera"
            icon="camera-outline"
            label="Camera"
            className="grow"
            onPress={() => add('camera')}
          />
          <Button
            testID="catch-gallery"
            icon="images-outline"
            label="Gallery"
            className="grow"
            onPress={() => add('gallery')}
          />
          {name !== '' && (
            <Button
              label="Remove photo"
              className="grow"
              onPress={() => task.run(() => replace(''))}
            />
          )}
        </View>
        <Notice alarm testID="catch-photo-error" text={task.problem} />
      </View>
    </Labelled>
  );
}
