import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Padding for scrolling content, clear of the home bar unless the tab bar already is. */
export function useContentPadding(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const overTabs = use(BottomTabBarHeightContext) !== undefined;
  return { paddingHorizontal: 12, paddingTop: 4, paddingBottom: 16 + (overTabs ? 0 : bottom) };
}

/** `centred` is for a screen with no header, and keeps it clear of the status bar. */
export function Screen({
  centred,
  children,
  contentContainerStyle,
  ...rest
}: ScrollViewProps & { centred?: boolean; ref?: Ref<ScrollView> }): ReactElement {
  const padding = useContentPadding();
  const { top } = useSafeAreaInsets();
  const middle: ViewStyle | null = centred
    ? { flexGrow: 1, justifyContent: 'center', paddingTop: top + 12 }
    : null;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[padding, middle, contentContainerStyle]}
      {...rest}
    >
      <View className="w-full max-w-xl gap-3 self-center">{children}</View>
    </ScrollView>
  );
}
