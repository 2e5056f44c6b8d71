import type { ReactElement } from 'react';
import { Card } from './Card';
import { Text } from './Text';

export function NotesCard({ notes }: { notes: string | null }): ReactElement | null {
  if (notes === null) return null;
  return (
    <Card title="Notes">
      <Text testID="notes-text" selectable>
        {notes}
      </Text>
    </Card>
  );
}
