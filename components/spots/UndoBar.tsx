import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '@/context/useServices';
import { useStore } from '@/context/useStore';
import { useTask } from '@/context/useTask';
import { Button } from '../Button';
import { Text } from '../Text';

/** Offers to take back what was done last. */
export function UndoBar(): ReactElement | null {
  const { undo } = useServices();
  const last = useStore(undo).offers.at(-1);
  const task = useTask();
  if (!last) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center gap-3 rounded-2xl bg-ink py-1.5 pl-4 pr-1.5"
    >
      <Text tone="white" size="small" className="flex-1">
        {task.problem ? `Not undone. ${task.problem}` : last.text}
      </Text>
      <Button
        testID="spot-undo"
        icon="arrow-undo"
        label="Undo"
        busy={task.busy}
        onPress={() => task.run(() => undo.accept(last))}
      />
    </View>
  );
}
