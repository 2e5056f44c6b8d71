import { Component, type ReactElement, type ReactNode } from 'react';
import { Button } from './Button';
import { Empty } from './Empty';
import { Screen } from './Screen';

type Props = { children: ReactNode; onLeave?: () => void };

/** Keeps a fault in one screen from blanking the app. */
export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError = (): { failed: boolean } => ({ failed: true });

  render(): ReactNode {
    const { children, onLeave } = this.props;
    if (!this.state.failed) return children;
    return (
      <Screen centred>
        <Empty
          testID="screen-fault"
          icon="construct-outline"
          title="This screen ran into a fault"
          text="Everything that you have saved is still there."
        >
          <Button kind="main" label="Try again" onPress={() => this.setState({ failed: false })} />
          {onLeave && <Button label="Go back" onPress={onLeave} />}
        </Empty>
      </Screen>
    );
  }
}

type Layout = {
  children: ReactElement;
  navigation: { canGoBack: () => boolean; goBack: () => void };
};

/** A navigator's `screenLayout`. */
export const guardedScreen = ({ children, navigation }: Layout): ReactElement => (
  <ErrorBoundary onLeave={navigation.canGoBack() ? navigation.goBack : undefined}>
    {children}
  </ErrorBoundary>
);
