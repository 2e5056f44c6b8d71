/** CSS counts 96 pixels to the inch. */
export const uncalibratedPxPerMm = (): number => 96 / 25.4;
