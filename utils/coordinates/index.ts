export type { Axis } from './angle';
export { parseCoordinates, readCoordinateField } from './parse';
export { decimalText, degreesText, minutesText } from './write';
