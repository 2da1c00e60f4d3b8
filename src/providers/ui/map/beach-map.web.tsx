// Mapbox's React Native package has no layers on the web.
export { OutlineMap as BeachMap } from './outline-map';
