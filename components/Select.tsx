import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useLockState } from '@/context/useLockState';
import type { Choice } from '@/utils/choices';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { FONTS, palette } from './theme';
import { useLater } from './useLater';

export type SelectProps<T> = {
  label: string;
  choices: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
  className?: string;
  testID?: string;
};

/** TalkBack skips a view that is wholly transparent. */
const UNDER_THE_FINGER = [
  StyleSheet.absoluteFill,
  { opacity: Platform.OS === 'android' ? 0.011 : 0, fontSize: 16 },
];

/**
 * The system's picker behind a face of our own. On Android and the web it lies unseen over the
 * face and opens its menu. On iOS it is a tall wheel, so it waits in a sheet.
 */
export function Select<T extends string>({
  label,
  choices,
  value,
  onChange,
  className = '',
  testID,
}: SelectProps<T>): ReactElement {
  const [open, setOpen] = useState(false);
  const { locked } = useLockState();
  const wheel = Platform.OS === 'ios';
  const chosen = choices.find((choice) => choice.value === value)?.label;
  // A hundred choices take longer to draw than the rest of a screen, and none shows until a tap.
  const listed = useLater() ? choices : choices.filter((choice) => choice.value === value);
  const frame = `min-h-12 rounded-xl border-2 border-ink bg-white ${className}`;

  const face = (
    <View aria-hidden className="min-h-11 flex-row items-center gap-1 px-3">
      <Text strong numberOfLines={2} className="flex-1">
        {chosen}
      </Text>
      <Icon name="chevron-down" size={18} />
    </View>
  );
  const picker = (
    <Picker
      testID={testID}
      // Android's menu is a window above the lock cover. Mounting anew closes it.
      key={String(locked)}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(picked) => onChange(picked)}
      style={wheel ? undefined : UNDER_THE_FINGER}
      itemStyle={{ color: palette.ink, fontFamily: FONTS.body }}
    >
      {listed.map((choice) => (
        <Picker.Item key={choice.value} {...choice} />
      ))}
    </Picker>
  );

  if (!wheel)
    return (
      <View className={`${frame} web:focus-within:border-deep`}>
        {face}
        {picker}
      </View>
    );
  return (
    <>
      <Tappable
        role="button"
        aria-label={`${label}: ${chosen}`}
        onPress={() => setOpen(true)}
        className={`${frame} active:opacity-60`}
      >
        {face}
      </Tappable>
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          {picker}
        </Sheet>
      )}
    </>
  );
}
