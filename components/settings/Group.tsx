import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Heading, Text } from '../Text';

export function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-1.5 pb-1">
      <Heading className="px-1">{title}</Heading>
      <View className="gap-2 rounded-2xl bg-mist px-4 py-3">{children}</View>
    </View>
  );
}

export function LinkRow({
  label,
  value,
  ...tappable
}: {
  label: string;
  value?: string;
  testID?: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Tappable
      role="button"
      {...tappable}
      className="min-h-11 flex-row items-center gap-2 active:opacity-60"
    >
      <Text strong className="flex-1">
        {label}
      </Text>
      <Text size="small" tone="slate" className="max-w-[60%] text-right">
        {value}
      </Text>
      <Icon name="chevron-forward" size={18} />
    </Tappable>
  );
}
