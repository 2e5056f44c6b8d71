import type { ReactNode } from 'react';

// A browser keeps the focused field in view by itself.
export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';

export const KeyboardProvider = ({ children }: { children: ReactNode }): ReactNode => children;
