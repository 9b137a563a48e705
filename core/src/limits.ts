export const LIMITS = {
  changesPerRequest: 500,
  pointsPerRequest: 5000,
  jsonBytes: 16 * 1024 * 1024,
  jsonValues: 200_000,
  jsonDepth: 32,
  /** These three hold for a record of any kind, and for an action's input. */
  recordBytes: 2 * 1024 * 1024,
  recordValues: 20_000,
  listItems: 1000,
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
