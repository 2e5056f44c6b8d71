// react-native-maps cannot be imported in a browser, where the grid is the only surface.
export { GridMap as ProviderMap } from './grid/GridMap';
