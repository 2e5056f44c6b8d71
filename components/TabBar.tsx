import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const ICONS = { Dashboard: 'fish', Map: 'map', Calendar: 'moon', Stats: 'stats-chart' } as const;

export type TabName = keyof typeof ICONS;

const NAMES = Object.keys(ICONS) as TabName[];

type TabProps = { name: TabName; selected: boolean; onOpen: (name: TabName) => void };

function Tab({ name, selected, onOpen }: TabProps): ReactElement {
  return (
    <Tappable
      repeats
      testID={`tab-${name.toLowerCase()}`}
      // VoiceOver has no tab role.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={name}
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={() => onOpen(name)}
      className={`h-14 flex-1 items-center justify-center gap-0.5 active:opacity-60 ${selected ? 'bg-sand' : ''}`}
    >
      <Icon name={selected ? ICONS[name] : `${ICONS[name]}-outline`} size={24} />
      {/* The bar's height is fixed. iOS shows a large label on a long press instead. */}
      <Text size="tiny" strong tone={selected ? 'ink' : 'slate'} allowFontScaling={false}>
        {name}
      </Text>
    </Tappable>
  );
}

type Props = { current: TabName; onOpen: (name: TabName) => void };

/** React Navigation's own bar is drawn anew at every step of any navigation. This one is not. */
export function TabBar({ current, onOpen }: Props): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      className="flex-row border-t-2 border-ink bg-white"
    >
      {NAMES.map((name) => (
        <Tab key={name} name={name} selected={name === current} onOpen={onOpen} />
      ))}
    </View>
  );
}
