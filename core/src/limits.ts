export const LIMITS = {
  changesPerRequest: 500,
  pointsPerRequest: 5000,
  jsonBytes: 16 * 1024 * 1024,
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 50_000_000,
  photosPerParent: 10,
  /** Of the fields that past work shows, since the record keeps each former value. */
  editsPerRecord: 1000,
  checkpointsPerProperty: 500,
  narrativeCharacters: 5000,
  noteCharacters: 2000,
  nameCharacters: 200,
  minRadiusM: 10,
  maxRadiusM: 200,
  waitSeconds: 55,
} as const;
