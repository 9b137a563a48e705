import { backupStatus } from '@patrol/core';
import type { Deps } from '../deps';
import type { Api } from '../http/api';

export function registerBackupRoutes(api: Api, deps: Deps): void {
  api.get(
    '/backups',
    {
      config: { access: 'supervisor', reply: backupStatus },
      schema: { summary: 'When the server last backed itself up, or why it could not' },
    },
    async () => deps.backups,
  );
}
