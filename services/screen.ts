/** Android and iOS size their points so that about 160 make an inch. */
export const UNCALIBRATED_PX_PER_MM = 160 / 25.4;
