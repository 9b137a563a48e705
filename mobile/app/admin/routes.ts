import type { Screens } from '../navigation/routes';
import { AdminScreen } from './AdminScreen';
import { AssignmentEditorScreen } from './AssignmentEditorScreen';
import { CheckpointEditorScreen } from './CheckpointEditorScreen';
import { CheckpointsScreen } from './CheckpointsScreen';
import { ClientEditorScreen } from './ClientEditorScreen';
import { ClientsScreen } from './ClientsScreen';
import { InviteUserScreen } from './InviteUserScreen';
import { PropertiesScreen } from './PropertiesScreen';
import { PropertyEditorScreen } from './PropertyEditorScreen';
import { UserAccountScreen } from './UserAccountScreen';
import { UsersScreen } from './UsersScreen';

export type AdminRoutes = {
  Admin: undefined;
  Clients: { addedId?: string } | undefined;
  ClientEditor: { id?: string } | undefined;
  Properties: { clientId?: string } | undefined;
  PropertyEditor: { id?: string; clientId?: string } | undefined;
  /** `id` is the property's. */
  Checkpoints: { id: string };
  CheckpointEditor: {
    propertyId: string;
    id?: string;
    lat?: string;
    lng?: string;
    radiusM?: string;
  };
  AssignmentEditor: { id?: string; propertyId?: string } | undefined;
  Users: undefined;
  InviteUser: undefined;
  UserAccount: { id: string };
};

export const adminScreens: Screens<AdminRoutes> = {
  Admin: AdminScreen,
  Clients: ClientsScreen,
  ClientEditor: ClientEditorScreen,
  Properties: PropertiesScreen,
  PropertyEditor: PropertyEditorScreen,
  Checkpoints: CheckpointsScreen,
  CheckpointEditor: CheckpointEditorScreen,
  AssignmentEditor: AssignmentEditorScreen,
  Users: UsersScreen,
  InviteUser: InviteUserScreen,
  UserAccount: UserAccountScreen,
};
