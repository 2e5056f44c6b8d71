import type { ReactElement } from 'react';
import type { Records } from '@/context/useRecords';
import { counted } from '@/utils/text';
import { Button } from './Button';
import { Notice } from './Notice';

type Props = { records: Records<unknown>; one: string; many: string };

/** Says that records are still opening, failed to, or are partly damaged. Silent when all is well. */
export function LoadState({ records, one, many }: Props): ReactElement {
  const { loaded, damaged, problem, retry } = records;
  if (problem) {
    return (
      <Notice alarm text={`Your ${many} could not be read: ${problem}`}>
        <Button label="Retry" onPress={retry} />
      </Notice>
    );
  }
  if (!loaded) return <Notice text={`Opening your ${many}…`} />;
  return (
    <Notice
      alarm
      text={
        damaged > 0 &&
        `${counted(damaged, `damaged ${one}`, `damaged ${many}`)} could not be read. Nothing was deleted, and the rest are shown.`
      }
    />
  );
}
