import type { Result } from './result';

/** A failure whose message is already in the user's words. */
export class UserError extends Error {}

/** The value, or the refusal as a thrown error. */
export function valueOf<T>(result: Result<T>): T {
  if ('error' in result) throw new UserError(result.error);
  return result.value;
}

export const OTHER_TAB = 'The app is open in another tab or window. Close that one and try again.';

/** What SQLite, the phones' file systems and browsers call each cause. */
const CAUSES = {
  full: {
    pattern: /disk is full|quota|ENOSPC|no space|enough space|out of space/i,
    text: 'The device’s storage is full. Free some space and try again.',
  },
  otherTab: {
    pattern: /NoModificationAllowed|Access Handle|Invalid VFS state/i,
    text: OTHER_TAB,
  },
  damage: {
    pattern:
      /malformed|corrupt|not a database|no such (table|column)|no column named|constraint failed|too big|unsupported file format|readonly database/i,
    text: 'The app’s data file is damaged.',
  },
  disk: {
    pattern: /I\/O error|unable to open|database is locked|\bEIO\b|\bEACCES\b/i,
    text: 'The device’s storage did not respond. Try again, or restart the device.',
  },
};

export type Cause = keyof typeof CAUSES;

export function causeOf(error: unknown): Cause | undefined {
  if (error instanceof UserError) return undefined;
  const raw = String(error);
  return (Object.keys(CAUSES) as Cause[]).find((cause) => CAUSES[cause].pattern.test(raw));
}

/** Any failure in plain words. A library's own message never reaches the screen. */
export function errorText(error: unknown): string {
  if (error instanceof UserError) return error.message;
  const cause = causeOf(error);
  return cause ? CAUSES[cause].text : 'Something unexpected went wrong. Try again.';
}
