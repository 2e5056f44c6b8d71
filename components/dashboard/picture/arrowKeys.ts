/** A phone steps a slider through its accessibility actions, and needs no keys. */
export const arrowKeys = (_step: (by: number) => void): object => ({});
