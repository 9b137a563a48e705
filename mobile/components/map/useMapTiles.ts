import { create } from 'zustand';

interface MapTiles {
  /** The company's own tile address, with {z}, {x} and {y}. None ships with the app. */
  url: string | null;
  attribution: string | null;
}

export const useMapTiles = create<MapTiles>(() => ({ url: null, attribution: null }));
