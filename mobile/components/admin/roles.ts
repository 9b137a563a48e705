import type { Role } from '@patrol/core';

export const ROLE_LABELS: Record<Role, string> = { officer: 'Officer', supervisor: 'Supervisor' };
