import type { ReactElement } from 'react';
import { useCoreServices } from '@/context/useCoreServices';
import { useLastBackup } from '@/context/useLastBackup';
import { Notice } from '../Notice';
import { LinkRow } from '../settings/Group';
import { useOpenBackup } from './useOpenBackup';

export function BackupRows({ onBackUp }: { onBackUp: () => void }): ReactElement {
  const { chosenBackup } = useCoreServices();
  const last = useLastBackup();
  const task = useOpenBackup(onBackUp);
  return (
    <>
      <LinkRow testID="backup-open" label="Back up" value={`Last: ${last}`} onPress={task.open} />
      <LinkRow
        testID="restore-open"
        label="Restore a backup"
        onPress={() => task.run(() => chosenBackup.choose())}
      />
      <Notice alarm text={task.problem} />
    </>
  );
}
