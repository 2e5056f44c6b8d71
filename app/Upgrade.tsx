import type { ReactElement } from 'react';
import { Empty } from '@/components/Empty';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import type { Progress } from '@/utils/progress';

export default function Upgrade({ progress }: { progress: Progress }): ReactElement {
  return (
    <Screen centred>
      <Empty
        testID="upgrade"
        icon="lock-closed-outline"
        title="Upgrading your data"
        text="This happens once. It encrypts your photos, and makes your log open faster. Nothing is lost if it is interrupted."
      >
        <ProgressBar label="Upgrade" progress={progress} />
      </Empty>
    </Screen>
  );
}
