export const selectAll = (input: HTMLInputElement): void => input.select();
