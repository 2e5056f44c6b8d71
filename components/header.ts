import { FONTS } from './theme';

/** What the tabs' header and the stack's have in common. */
export const HEADER_TITLE = { fontFamily: FONTS.strong, fontSize: 22 } as const;
