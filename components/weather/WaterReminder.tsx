import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCoreServices } from '@/context/useCoreServices';
import { useNow } from '@/context/useNow';
import { usePreferences } from '@/context/usePreferences';
import { useTask } from '@/context/useTask';
import { measureText } from '@/utils/units';
import { isWaterOld, waterDateText } from '@/utils/weather/water';
import { Button } from '../Button';
import { Text } from '../Text';

/** Asks whether the user's water temperature still holds, once it is old. Otherwise draws nothing. */
export function WaterReminder({ onChange }: { onChange: () => void }): ReactElement | null {
  const { preferences } = useCoreServices();
  const { units, manualWaterTempC, manualWaterSetAt } = usePreferences();
  const now = useNow();
  const task = useTask();
  if (manualWaterTempC === null || !isWaterOld(manualWaterSetAt, now)) return null;

  return (
    <View
      testID="water-reminder"
      className="flex-row flex-wrap items-center justify-end gap-2 rounded-xl border-2 border-ink bg-white py-1.5 pl-3 pr-1.5"
    >
      <View className="min-w-32 flex-1">
        <Text size="small" strong>
          Is the water still {measureText(manualWaterTempC, 'temperature', units)}?
        </Text>
        <Text size="small" tone={task.problem ? 'alarm' : 'slate'}>
          {task.problem ?? `You set it ${waterDateText(manualWaterSetAt, now)}.`}
        </Text>
      </View>
      <Button
        testID="water-holds"
        label="Yes"
        onPress={() => task.run(() => preferences.change({ manualWaterSetAt: Date.now() }))}
      />
      <Button testID="water-change" label="Change" onPress={onChange} />
    </View>
  );
}
