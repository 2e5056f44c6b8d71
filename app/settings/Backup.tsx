import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { Group } from '@/components/settings/Group';
import { Text } from '@/components/Text';
import { useLastBackup } from '@/context/useLastBackup';
import { useLoaded } from '@/context/useLoaded';
import { useLongTask } from '@/context/useLongTask';
import { useServices } from '@/context/useServices';
import { codeInGroups } from '@/utils/backup/recoveryCode';

const SAVED = 'The backup is saved. Keep a copy of the file somewhere other than this phone.';
const INCOMPLETE = 'Some records or photos are damaged here, and are not in it.';

export default function Backup(): ReactElement {
  const { backups } = useServices();
  const code = useLoaded(backups, () => backups.recoveryCode());
  const last = useLastBackup();
  const task = useLongTask();
  const [outcome, setOutcome] = useState<string | null>(null);
  const save = (): void =>
    task.run(async (control) => {
      setOutcome(null);
      const { incomplete } = await backups.save(control);
      setOutcome(incomplete ? `${SAVED} ${INCOMPLETE}` : SAVED);
    });

  return (
    <Screen>
      <Group title="Your recovery code">
        {code && (
          <Text
            testID="backup-code"
            selectable
            size="large"
            strong
            className="w-56 self-center text-center"
          >
            {codeInGroups(code)}
          </Text>
        )}
        <Notice
          alarm
          text={
            code === null &&
            'The code could not be stored. Free some space, and open this screen again.'
          }
        />
        <Text size="small">
          <Text size="small" strong>
            A backup cannot be opened without this code,
          </Text>{' '}
          by you or by anyone. Write it down, and keep it away from the phone. It stays the same for
          later backups.
        </Text>
      </Group>
      <Group title="The backup">
        <Text size="small">
          One encrypted file with your spots, catches, photos, plans and settings. It goes only
          where you put it.
        </Text>
        <Text testID="backup-last" size="small" strong>
          Last backup: {last}
        </Text>
      </Group>
      <Notice testID="backup-saved" text={outcome} />
      <Notice
        alarm
        testID="backup-error"
        text={task.problem && `No backup was saved. ${task.problem}`}
      />
      {task.busy ? (
        <>
          <ProgressBar label="Backup" progress={task.progress} />
          <Button testID="backup-cancel" label="Cancel" onPress={task.cancel} />
        </>
      ) : (
        <Button
          testID="backup-save"
          kind="main"
          icon="archive-outline"
          label="Save a backup"
          disabled={!code}
          onPress={save}
        />
      )}
    </Screen>
  );
}
