import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

type Props = { label: string; value: string; icon?: ReactNode; testID?: string };

/** A label with its value at the far end of the line, or of the next if it does not fit. */
export function Fact({ label, value, icon, testID }: Props): ReactElement {
  return (
    <View testID={testID} className="flex-row flex-wrap justify-between gap-x-3">
      <Text tone="slate">{label}</Text>
      <View className="max-w-full grow flex-row items-center justify-end gap-1.5">
        {icon}
        <Text strong className="min-w-0 shrink text-right">
          {value}
        </Text>
      </View>
    </View>
  );
}
