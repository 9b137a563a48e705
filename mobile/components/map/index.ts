export { SiteMap } from './SiteMap';
export type { MapPin, MapPosition, SiteMapProps } from './types';
export { useMapTiles } from './useMapTiles';
