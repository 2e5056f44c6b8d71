import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** A browser skips what is not visible when it moves the focus. Phones ignore this. */
const HIDDEN = { opacity: 0, pointerEvents: 'none', visibility: 'hidden' } as const;

/** Its children stay mounted while they are covered, so that they keep their state. */
export function Covered({
  covered,
  children,
}: {
  covered: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View collapsable={false} aria-hidden={covered} style={[{ flex: 1 }, covered && HIDDEN]}>
      {children}
    </View>
  );
}
