import type { ReactElement } from 'react';
import { usePreferences } from '@/context/launcher';
import { useWhereabouts } from '@/context/logbook';
import { useIsPresent } from '@/context/useIsPresent';
import type { Point } from '@/utils/geography';
import { courseText } from '@/utils/spotList';
import { Text } from '../Text';

export function SpotCourse({ to }: { to: Point }): ReactElement | null {
  const { fix } = useWhereabouts();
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
