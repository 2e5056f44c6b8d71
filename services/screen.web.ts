/** CSS counts 96 pixels to the inch. */
export const UNCALIBRATED_PX_PER_MM = 96 / 25.4;
