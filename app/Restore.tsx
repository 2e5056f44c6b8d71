import type { ReactElement } from 'react';
import { RestoreButton } from '@/components/backup/RestoreButton';
import { useRestore } from '@/components/backup/useRestore';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { Input, Labelled } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { Text, Title } from '@/components/Text';
import { useSystemBack } from '@/components/useSystemBack';
import { useCoreServices } from '@/context/useCoreServices';
import { useFormats } from '@/context/useFormats';
import { useStore } from '@/context/useStore';
import type { Chosen } from '@/services/backup/chosenBackup';
import { countsText } from '@/utils/backup/contents';
import { capitalised } from '@/utils/text';
import { momentText } from '@/utils/time';

const MERGES = 'Nothing here is deleted. Where a record is in both, the later edit wins.';
const REPLACES = 'The data that did not open is kept until this has succeeded, and then deleted.';

export default function Restore({ file, refusal }: Chosen): ReactElement {
  const { chosenBackup, startup } = useCoreServices();
  const { failure } = useStore(startup);
  const formats = useFormats();
  const { typed, backup, restored, task, type, confirm } = useRestore(file);
  const leave = (): void => (task.busy ? task.cancel() : chosenBackup.close());
  useSystemBack(leave);

  if (restored) {
    const changes = countsText(restored);
    return (
      <Screen centred>
        <Empty
          testID="restore-done"
          icon="checkmark-circle-outline"
          title="Backup restored"
          text={changes ? `It brought ${changes}.` : 'All of its records were already here.'}
        >
          <Button kind="main" label="Done" onPress={leave} />
        </Empty>
      </Screen>
    );
  }
  return (
    <Screen centred contentContainerStyle={{ justifyContent: 'flex-start' }}>
      <Card>
        <Title>Restore a backup</Title>
        <Text size="small" tone="slate" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Text>
        {!refusal && (
          <Labelled label="Recovery code">
            <Input
              testID="restore-code"
              label="Recovery code"
              placeholder="The six groups that you wrote down"
              autoCapitalize="characters"
              autoCorrect={false}
              spellCheck={false}
              maxLength={200}
              editable={!task.busy}
              value={typed}
              onChangeText={type}
              onSubmitEditing={() => !backup && confirm()}
            />
          </Labelled>
        )}
        <Notice alarm testID="restore-error" text={refusal ?? task.problem} />
        {backup && (
          <Text testID="restore-contents">
            <Text strong>{capitalised(countsText(backup.counts) || 'settings only')}</Text>, backed
            up on {momentText(backup.manifest.madeAt, formats)}. {failure ? REPLACES : MERGES}
          </Text>
        )}
        {task.busy && (
          <ProgressBar label={backup ? 'Restore' : 'Checking the file'} progress={task.progress} />
        )}
      </Card>
      {!refusal && (
        <Button
          testID="restore-confirm"
          kind="main"
          label={backup ? 'Restore' : 'Open the backup'}
          disabled={task.busy}
          onPress={confirm}
        />
      )}
      {(refusal || task.problem) && (
        <RestoreButton label="Choose another file" testID="restore-another" />
      )}
      <Button testID="restore-cancel" label="Cancel" onPress={leave} />
    </Screen>
  );
}
