import { join } from 'node:path';

/** What a data folder holds. With PostgreSQL it holds the photos alone. */
export const dataPaths = (dataDir: string): { database: string; photos: string } => ({
  database: join(dataDir, 'patrol.db'),
  photos: join(dataDir, 'photos'),
});
