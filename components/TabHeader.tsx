import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { HEADER_TITLE } from './header';
import { Text } from './Text';

type Props = { title: string; onSettings: () => void };

/** One header serves all the tabs. */
export function TabHeader({ title, onSettings }: Props): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={{
        height: 56 + top,
        paddingTop: top,
        paddingLeft: 16 + left,
        paddingRight: 12 + right,
      }}
      className="flex-row items-center gap-2 bg-lagoon"
    >
      <Text
        role="heading"
        aria-level={1}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        size="large"
        style={HEADER_TITLE}
        className="flex-1"
      >
        {title}
      </Text>
      <Button iconOnly icon="settings-outline" label="Settings" onPress={onSettings} />
    </View>
  );
}
