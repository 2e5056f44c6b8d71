import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Picture } from '@/utils/bite/picture';
import { Text } from '../../Text';
import { palette } from '../../theme';
import { Major, Minor, Night, Unsafe } from './marks';

/** Names the marks that the picture has. A screen reader hears them from the picture itself. */
export function Key({ picture }: { picture: Picture }): ReactElement {
  const entries = [
    { name: 'Major', Mark: Major, height: 7, shown: true },
    { name: 'Minor', Mark: Minor, height: 7, shown: true },
    { name: 'Night', Mark: Night, height: 12, shown: picture.nights.length > 0 },
    { name: 'Unsafe', Mark: Unsafe, height: 12, shown: picture.unsafe.length > 0 },
  ];
  return (
    <View aria-hidden className="flex-row flex-wrap items-center gap-x-2.5">
      {entries
        .filter(({ shown }) => shown)
        .map(({ name, Mark, height }) => (
          <View key={name} className="flex-row items-center gap-1">
            <Svg width={16} height={height + 2}>
              <Rect x={1} y={1} width={14} height={height} rx={3} fill={palette.white} />
              <Mark x={1} y={1} width={14} height={height} />
            </Svg>
            <Text size="tiny" tone="slate">
              {name}
            </Text>
          </View>
        ))}
      <Text size="tiny" tone="slate" className="grow text-right">
        Tap an hour
      </Text>
    </View>
  );
}
