import type { Screens } from '../navigation/routes';

export type AdminRoutes = {
  Admin: undefined;
  PropertyEditor: { id?: string; clientId?: string };
  AssignmentEditor: { id?: string; propertyId?: string } | undefined;
};

export const adminScreens: Screens<AdminRoutes> = {
  Admin: () => null,
  PropertyEditor: () => null,
  AssignmentEditor: () => null,
};
