import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useCoreServices } from '@/context/useCoreServices';
import { useLongTask, type LongTask } from '@/context/useLongTask';
import { readBackup, type Backup, type BackupFile } from '@/services/backup/readBackup';
import type { Counts } from '@/utils/backup/contents';
import { bareCode, CODE_LENGTH, readRecoveryCode } from '@/utils/backup/recoveryCode';
import { valueOf } from '@/utils/errors';

export type RestoreState = {
  typed: string;
  /** Known once the code has opened the file. */
  backup: Backup | null;
  /** What a finished restore added or changed. */
  restored: Counts | null;
  task: LongTask;
  type: (text: string) => void;
  /** Opens the file if it is not yet open, and otherwise restores it. */
  confirm: () => void;
};

export function useRestore(file: BackupFile): RestoreState {
  const { startup, preferences, chosenBackup } = useCoreServices();
  const [typed, setTyped] = useState('');
  const [backup, setBackup] = useState<Backup | null>(null);
  const [restored, setRestored] = useState<Counts | null>(null);
  const task = useLongTask();

  const open = (text: string): void =>
    task.run(async (control) => {
      setBackup(await readBackup(file, valueOf(readRecoveryCode(text)), control));
      Keyboard.dismiss();
    });
  const restore = (opened: Backup): void =>
    task.run(async (control) => {
      const merging = startup.get().services && preferences.get().onboarded;
      const counts = await startup.restore(opened, control);
      if (merging) setRestored(counts);
      else chosenBackup.close();
    });
  function type(text: string): void {
    setTyped(text);
    if (bareCode(text) === backup?.code) return;
    setBackup(null);
    task.dismiss();
    if (bareCode(text).length >= CODE_LENGTH) open(text);
  }
  return {
    typed,
    backup,
    restored,
    task,
    type,
    confirm: () => (backup ? restore(backup) : open(typed)),
  };
}
