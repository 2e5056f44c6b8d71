import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { palette } from './theme';

const KINDS = {
  plain: 'border-ink bg-white',
  main: 'border-ink bg-ink',
  /** Confirms a deletion. */
  danger: 'border-alarm bg-alarm',
  /** Leads to one, and is the quietest of its group. */
  remove: 'border-transparent bg-white',
};

const TONES = { plain: 'ink', main: 'white', danger: 'white', remove: 'alarm' } as const;

type Props = {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** Only the icon shows, and the label is its accessible name. */
  iconOnly?: boolean;
  busy?: boolean;
  disabled?: boolean;
  repeats?: boolean;
  className?: string;
  testID?: string;
};

export function Button({
  label,
  kind = 'plain',
  icon,
  iconOnly,
  busy,
  className = '',
  ...pressable
}: Props): ReactElement {
  const tone = TONES[kind];
  const shape = iconOnly ? 'h-11 w-11' : 'min-h-12 px-3 py-1.5';
  return (
    <Tappable
      role="button"
      aria-label={label}
      aria-busy={busy}
      className={`flex-row items-center justify-center gap-1.5 rounded-xl border-2 active:opacity-60 ${shape} ${KINDS[kind]} ${pressable.disabled ? 'opacity-40' : ''} ${className}`}
      {...pressable}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={iconOnly ? 22 : 20} tone={tone} />
      )}
      {!iconOnly && (
        <Text strong tone={tone} className="shrink text-center">
          {label}
        </Text>
      )}
    </Tappable>
  );
}
