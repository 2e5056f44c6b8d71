import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useLoaded } from '@/context/useLoaded';
import { photoAddress } from '@/services/photos/folder';
import { Notice } from '../Notice';
import { palette } from '../theme';

const FRAME = {
  width: '100%',
  aspectRatio: 4 / 3,
  borderRadius: 12,
  backgroundColor: palette.ink,
} as const;

export function Photo({ name }: { name: string }): ReactElement {
  const uri = useLoaded(name, () => photoAddress(name));
  if (uri === null) return <Notice text="The photo could not be opened." />;
  // No cache: a copy there would outlive the catch, and an erase.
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
