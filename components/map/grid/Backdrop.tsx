import type { ReactElement } from 'react';
import { degreeLines } from '@/utils/map/graticule';
import { showsOutlines } from '@/utils/map/outlines';
import type { Size, Viewport } from '@/utils/map/viewport';
import { drawnArea } from '../surface';
import { DegreeLine } from './DegreeLine';
import { Layer } from './layers';
import { Outlines } from './Outlines';
import type { Camera } from './useCamera';

type Props = Pick<Camera, 'frame' | 'drag'> & { view: Viewport; size: Size };

/** What lies under the markers: degree lines, and from afar the world's outlines. */
export function Backdrop({ frame, drag, view, size }: Props): ReactElement {
  const { meridians, parallels } = degreeLines(view, drawnArea(size));
  return (
    <>
      {showsOutlines(view) && (
        <Layer drag={drag} along="both">
          <Outlines frame={frame} view={view} size={size} />
        </Layer>
      )}
      <Layer drag={drag} along="x">
        {meridians.map((line) => (
          <DegreeLine key={line.label} meridian frame={frame} length={size.height} {...line} />
        ))}
      </Layer>
      <Layer drag={drag} along="y">
        {parallels.map((line) => (
          <DegreeLine key={line.label} frame={frame} length={size.width} {...line} />
        ))}
      </Layer>
    </>
  );
}
