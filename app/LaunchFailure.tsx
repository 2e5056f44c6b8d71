import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Empty } from '@/components/Empty';
import { Screen } from '@/components/Screen';
import { EraseButton } from '@/components/settings/EraseButton';
import { useLauncher } from '@/context/launcher';

export default function LaunchFailure({
  text,
  erasable,
}: {
  text: string;
  erasable: boolean;
}): ReactElement {
  const launcher = useLauncher();
  return (
    <Screen centred>
      <Empty testID="launch-failure" icon="key-outline" title="Your data did not open" text={text}>
        <Button kind="main" label="Retry" onPress={() => void launcher.open()} />
        {erasable && <EraseButton />}
      </Empty>
    </Screen>
  );
}
