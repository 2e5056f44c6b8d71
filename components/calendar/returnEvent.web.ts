/** A browser's stack has no transitions. */
export const RETURN_EVENT = 'focus';
