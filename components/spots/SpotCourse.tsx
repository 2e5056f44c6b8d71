import type { ReactElement } from 'react';
import { useNow, usePreferences } from '@/context/launcher';
import { useWhereabouts } from '@/context/logbook';
import { isPresent, type Point } from '@/utils/geography';
import { courseText } from '@/utils/spotList';
import { Text } from '../Text';

export function SpotCourse({ to }: { to: Point }): ReactElement | null {
  const { fix } = useWhereabouts();
  const { units } = usePreferences();
  const now = useNow();
  return (
    fix && (
      <Text size="small" tone="slate">
        {courseText(fix, to, units)} from {isPresent(fix, now) ? 'you' : 'your last fix'}
      </Text>
    )
  );
}
