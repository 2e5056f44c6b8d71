import type { ReactElement } from 'react';
import { useIsPresent } from '@/context/useIsPresent';
import { usePosition } from '@/context/usePosition';
import { usePreferences } from '@/context/usePreferences';
import type { Point } from '@/utils/geography';
import { courseText } from '@/utils/spots/list';
import { Text } from '../Text';

export function SpotCourse({ to }: { to: Point }): ReactElement | null {
  const { fix } = usePosition();
  const { units } = usePreferences();
  const present = useIsPresent(fix);
  return (
    fix && (
      <Text size="small" tone="slate">
        {courseText(fix, to, units)} from {present ? 'you' : 'your last fix'}
      </Text>
    )
  );
}
