/** Phones send the rest of a touch to where it began, so only a browser needs this. */
export function useHeldTouch(): void {}
