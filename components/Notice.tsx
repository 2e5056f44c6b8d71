import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = {
  /** Nothing is drawn without it. */
  text: string | null | undefined | false;
  alarm?: boolean;
  onDismiss?: () => void;
  testID?: string;
  children?: ReactNode;
};

export function Notice({ text, alarm, onDismiss, testID, children }: Props): ReactElement | null {
  if (!text) return null;
  const tone = alarm ? 'alarm' : 'ink';
  return (
    <View
      testID={testID}
      role={alarm ? 'alert' : 'status'}
      aria-live="polite"
      className={`gap-2 rounded-xl border-2 bg-white p-3 ${alarm ? 'border-alarm' : 'border-ink'}`}
    >
      <View className="flex-row gap-2">
        <Icon name={alarm ? 'warning' : 'information-circle'} size={20} tone={tone} />
        <Text size="small" tone={tone} className="flex-1">
          {text}
        </Text>
        {onDismiss && <Button iconOnly icon="close" label="Dismiss" onPress={onDismiss} />}
      </View>
      {children}
    </View>
  );
}
