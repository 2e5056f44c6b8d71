import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { palette, type Tone } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

const glyph = (name: IconName): string => String.fromCodePoint(Number(Ionicons.glyphMap[name]));

/** Decoration: whatever holds it carries the accessible name. The font loads before any screen. */
function Glyphs({ style, children }: { style: TextStyle; children: string }): ReactElement {
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={[styles.glyphs, style]}>
      {children}
    </Text>
  );
}

type Props = { name: IconName; size?: number; tone?: Tone; turnDeg?: number };

export function Icon({ name, size = 22, tone = 'ink', turnDeg }: Props): ReactElement {
  const turn = turnDeg ? { transform: [{ rotate: `${turnDeg}deg` }] } : null;
  return <Glyphs style={{ fontSize: size, color: palette[tone], ...turn }}>{glyph(name)}</Glyphs>;
}

/** Up to four fish, in a row or `stacked` two by two. */
export function Fishes({ count, stacked }: { count: number; stacked?: boolean }): ReactElement {
  const fish = glyph('fish');
  return (
    <Glyphs style={styles.shoal}>
      {stacked && count > 2 ? `${fish.repeat(2)}\n${fish.repeat(count - 2)}` : fish.repeat(count)}
    </Glyphs>
  );
}

const styles = StyleSheet.create({
  glyphs: { fontFamily: Ionicons.getFontFamily() },
  shoal: {
    fontSize: 14,
    lineHeight: 14,
    letterSpacing: 2,
    textAlign: 'center',
    color: palette.ink,
  },
});
