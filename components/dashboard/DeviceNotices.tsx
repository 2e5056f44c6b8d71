import type { ReactElement } from 'react';
import { useCoreServices } from '@/context/useCoreServices';
import { useLockState } from '@/context/useLockState';
import { usePreferences } from '@/context/usePreferences';
import { useRecords } from '@/context/useRecords';
import { useServices } from '@/context/useServices';
import { useTask } from '@/context/useTask';
import { Button } from '../Button';
import { LoadState } from '../LoadState';
import { Notice } from '../Notice';

/** What went wrong on the device while the app was opening. */
export function DeviceNotices(): ReactElement {
  const { preferences, lock } = useCoreServices();
  const { damaged } = usePreferences();
  const { deviceLockLost } = useLockState();
  const privateValues = useRecords(useServices().privateValues);
  const task = useTask();
  return (
    <>
      <Notice
        alarm
        text={
          damaged &&
          'Some settings could not be read and were reset. Your spots and catches are not affected.'
        }
        onDismiss={() => task.run(() => preferences.repair())}
      />
      <Notice
        alarm
        text={
          deviceLockLost &&
          'This device no longer has a screen lock, so the app opened without asking. Set a screen lock to protect it again.'
        }
      >
        <Button label="Turn app lock off" onPress={() => task.run(() => lock.turn(false))} />
      </Notice>
      <LoadState records={privateValues} many="remembered places" />
      <Notice alarm text={task.problem} />
    </>
  );
}
