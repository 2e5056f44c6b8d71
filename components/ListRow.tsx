import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = {
  title: string;
  detail?: string;
  aside?: string | null;
  icon?: IconName;
  /** Makes the row a checkbox. */
  checked?: boolean;
  onPress: () => void;
  testID?: string;
};

/** A white row that opens something. */
export function ListRow({
  title,
  detail,
  aside,
  icon,
  checked,
  ...pressable
}: Props): ReactElement {
  const opens = checked === undefined;
  return (
    <Tappable
      role={opens ? 'button' : 'checkbox'}
      aria-checked={checked}
      // The shield would reach the next row, which is often ticked straight after.
      repeats={!opens}
      className={`min-h-12 flex-row items-center gap-2 rounded-xl border-2 border-ink px-3 py-2 active:opacity-60 ${checked ? 'bg-sand' : 'bg-white'}`}
      {...pressable}
    >
      {!opens && <Icon name={checked ? 'checkbox' : 'square-outline'} />}
      {icon && <Icon name={icon} />}
      <View className="flex-1">
        <Text strong numberOfLines={2}>
          {title}
        </Text>
        {!!detail && (
          <Text size="small" tone="slate" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
      {!!aside && (
        <Text size="small" strong className="max-w-[45%] text-right">
          {aside}
        </Text>
      )}
      {opens && <Icon name="chevron-forward" size={18} />}
    </Tappable>
  );
}
