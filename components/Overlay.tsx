import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LockCover } from './LockCover';
import { TapShield } from './TapShield';

type Props = { label: string; onClose: () => void; children: ReactNode };

/** A modal is a window of its own, so it needs its own gesture root, lock cover and shield. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden' }}>
        <LockCover>{children}</LockCover>
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}
