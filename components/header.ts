import { FONTS } from './theme';

/** What the tabs' headers and the stack's have in common. */
export const headerOptions = {
  headerShadowVisible: false,
  headerTitleAlign: 'left',
  headerTitleStyle: { fontFamily: FONTS.strong, fontSize: 22 },
} as const;
