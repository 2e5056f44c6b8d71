import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

type Props = { label: string; value: string; icon?: ReactNode; testID?: string };

/** A label with its value at the far end of the line. */
export function Fact({ label, value, icon, testID }: Props): ReactElement {
  return (
    <View testID={testID} className="flex-row justify-between gap-3">
      <Text tone="slate" className="max-w-[60%]">
        {label}
      </Text>
      <View className="min-w-0 flex-1 flex-row items-center justify-end gap-1.5">
        {icon}
        <Text strong className="min-w-0 shrink text-right">
          {value}
        </Text>
      </View>
    </View>
  );
}
