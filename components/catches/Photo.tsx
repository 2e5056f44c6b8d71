import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useLoaded } from '@/context/useLoaded';
import { useServices } from '@/context/useServices';
import { Notice } from '../Notice';
import { palette } from '../theme';

const FRAME = {
  width: '100%',
  aspectRatio: 4 / 3,
  borderRadius: 12,
  backgroundColor: palette.ink,
} as const;

export function Photo({ id }: { id: string }): ReactElement {
  const { photos } = useServices();
  const uri = useLoaded(id, () => photos.dataUri(id));
  if (uri === null) return <Notice text="The photo could not be opened." />;
  // No cache: a copy there would be readable, and outlive the catch.
  return (
    <Image
      testID="catch-photo"
      source={uri}
      accessibilityLabel="Photo of the catch"
      cachePolicy="none"
      contentFit="contain"
      style={FRAME}
    />
  );
}
