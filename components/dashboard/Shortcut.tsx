import type { ReactElement } from 'react';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

export function Shortcut({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-w-11 grow min-[380px]:min-w-[18%] items-center rounded-xl border-2 border-ink bg-white px-0.5 py-1.5 active:opacity-60"
    >
      <Icon name={icon} size={24} />
      <Text size="tiny" strong>
        {label}
      </Text>
    </Tappable>
  );
}
