// Builds the web app into the folder given, else into PATROL_WEB_DIR.
import { resolve } from 'node:path';
import { exportWebApp } from './lib/webApp';

const folder = process.argv[2] ?? process.env.PATROL_WEB_DIR;
if (!folder) {
  console.error('Name a folder: npm run build:web -- FOLDER');
  process.exit(1);
}
exportWebApp(resolve(process.env.INIT_CWD ?? '.', folder));
