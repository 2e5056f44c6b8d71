import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type Props = {
  /** Draws along the left edge, given its length in points. */
  track: (length: number) => ReactNode;
  children: ReactNode;
};

/** A bank card is 549 points long on a 568-point screen, so the margins must stay this thin. */
const MARGIN = 6;

/** The whole long side for measuring, with a column of controls beside it. */
export function RulerFrame({ track, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const [length, setLength] = useState(0);
  const edges = {
    paddingTop: Math.max(insets.top, MARGIN),
    paddingBottom: Math.max(insets.bottom, MARGIN),
  };
  return (
    <View className="flex-1 flex-row bg-lagoon">
      {focused && <StatusBar hidden />}
      <View style={edges} className="w-[156px] border-r-2 border-ink bg-sand">
        <View
          testID="ruler-track"
          className="flex-1"
          onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setLength(layout.height)}
        >
          {length > 0 && track(length)}
        </View>
      </View>
      <ScrollView tabIndex={0} className="flex-1" contentContainerStyle={[edges, { flexGrow: 1 }]}>
        <View className="grow gap-2 p-2">{children}</View>
      </ScrollView>
    </View>
  );
}
