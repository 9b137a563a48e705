import type { MapPin } from './types';

const MOST_PINS_UNCLUSTERED = 30;
const CELL_PIXELS = 56;
const CLUSTER = 'cluster/';

/** Pressing a cluster zooms in on it by this many steps. */
export const CLUSTER_ZOOM_STEPS = 2;

export const isCluster = (id: string): boolean => id.startsWith(CLUSTER);

export interface Screenful {
  width: number;
  height: number;
  /** Pixels from the top left corner. */
  project(pin: MapPin): { x: number; y: number };
}

/**
 * A large directory would bury the map and take long to draw. Properties that share a patch of the
 * screen become one pin with their count, and those well out of sight are left out.
 */
export function clusterProperties(pins: readonly MapPin[], screen: Screenful): readonly MapPin[] {
  const properties = pins.filter(({ shape }) => shape === 'property');
  if (properties.length <= MOST_PINS_UNCLUSTERED) return pins;

  const cells = new Map<string, MapPin[]>();
  for (const pin of properties) {
    const { x, y } = screen.project(pin);
    if (Math.abs(x / screen.width - 0.5) > 1 || Math.abs(y / screen.height - 0.5) > 1) continue;
    const cell = `${Math.floor(x / CELL_PIXELS)},${Math.floor(y / CELL_PIXELS)}`;
    const members = cells.get(cell);
    if (members) members.push(pin);
    else cells.set(cell, [pin]);
  }
  const clustered = [...cells].flatMap(([cell, members]): MapPin[] => {
    const count = members.length;
    if (count === 1) return members;
    const mean = (key: 'lat' | 'lng'): number =>
      members.reduce((sum, p) => sum + p[key], 0) / count;
    const place = { lat: mean('lat'), lng: mean('lng') };
    const words = { label: String(count), title: `${count} properties` };
    return [{ id: CLUSTER + cell, ...place, ...words, shape: 'property', tone: 'done' }];
  });
  return [...clustered, ...pins.filter(({ shape }) => shape !== 'property')];
}
