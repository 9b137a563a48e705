import { removeDeletedPhotos } from '../work/commands/photos';
import { onlyOnChange } from './onChange';

export const deletedPhotos = onlyOnChange((session) => ({
  topics: ['photo'],
  check: () => removeDeletedPhotos(session),
}));
