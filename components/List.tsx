import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from './keyboard';
import { useContentPadding } from './Screen';
import { WhileShown } from './WhileShown';

type Props<T> = {
  items: T[];
  row: (item: T) => ReactElement;
  header?: ReactNode;
  empty?: ReactElement | null;
};

/** FlashList lays out every item that it is given, so it is given them a page at a time. */
const PAGE = 200;

const clearOfKeyboard = (props: ScrollViewProps): ReactElement => (
  <KeyboardAwareScrollView bottomOffset={48} {...props} />
);

// Rows hold no state, so they are keyed by position, which keeps a screen reader's order right.
export function List<T>({ items, row, header, empty }: Props<T>): ReactElement {
  const [shown, setShown] = useState(PAGE);
  const padding = useContentPadding();
  return (
    <WhileShown>
      <FlashList
        data={items.slice(0, shown)}
        drawDistance={500}
        renderScrollComponent={clearOfKeyboard}
        renderItem={({ item }) => <View className="pb-2">{row(item)}</View>}
        onEndReached={() => shown < items.length && setShown(2 * shown)}
        ListHeaderComponent={<View className="gap-3 pb-3">{header}</View>}
        ListEmptyComponent={empty}
        contentContainerStyle={padding}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </WhileShown>
  );
}
