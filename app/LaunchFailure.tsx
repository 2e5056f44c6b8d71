import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Empty } from '@/components/Empty';
import { Screen } from '@/components/Screen';
import { EraseButton } from '@/components/settings/EraseButton';
import { useCoreServices } from '@/context/useCoreServices';

export default function LaunchFailure({
  text,
  erasable,
}: {
  text: string;
  erasable: boolean;
}): ReactElement {
  const { startup } = useCoreServices();
  return (
    <Screen centred>
      <Empty testID="launch-failure" icon="key-outline" title="Your data did not open" text={text}>
        <Button kind="main" label="Retry" onPress={() => void startup.open()} />
        {erasable && <EraseButton />}
      </Empty>
    </Screen>
  );
}
