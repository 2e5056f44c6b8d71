import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { palette } from './theme';

type Props = { phase: number; lat: number };

/** A waxing moon is lit on the right, and on the left when seen from south of the equator. */
export function MoonIcon({ phase, lat }: Props): ReactElement {
  const litOnRight = phase < 0.5 === lat >= 0;
  const terminator = Math.cos(2 * Math.PI * phase);
  const limb = `M0 -9A9 9 0 0 ${Number(litOnRight)} 0 9`;
  const back = `A${Math.abs(9 * terminator).toFixed(2)} 9 0 0 ${Number(litOnRight === terminator < 0)} 0 -9Z`;
  return (
    <Svg
      aria-hidden
      testID={`moon-lit-${litOnRight ? 'right' : 'left'}`}
      width={20}
      height={20}
      viewBox="-10.5 -10.5 21 21"
    >
      <Circle r={10.4} fill={palette.ink} />
      <Path d={limb + back} fill={palette.white} />
    </Svg>
  );
}
