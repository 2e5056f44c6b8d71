import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { FONTS, palette } from '../../theme';
import { Placed } from './layers';
import type { Camera } from './useCamera';

type Props = {
  frame: Camera['frame'];
  meridian?: boolean;
  at: number;
  label: string;
  length: number;
};

export function DegreeLine({ frame, meridian, at, label, length }: Props): ReactElement {
  const size = meridian ? { width: 1, height: length } : { width: length, height: 1 };
  return (
    <Placed
      aria-hidden
      frame={frame}
      {...(meridian ? { x: at } : { y: at })}
      style={meridian ? styles.meridian : styles.parallel}
    >
      <Svg {...size}>
        <Rect {...size} fill={palette.ink} fillOpacity={0.25} />
      </Svg>
      <Text allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
    </Placed>
  );
}

const styles = StyleSheet.create({
  meridian: { position: 'absolute', left: '50%', top: 0, pointerEvents: 'none' },
  parallel: { position: 'absolute', left: 0, top: '50%', pointerEvents: 'none' },
  label: {
    position: 'absolute',
    left: 4,
    top: 2,
    width: 90,
    fontFamily: FONTS.body,
    fontSize: 11,
    color: palette.slate,
  },
});
