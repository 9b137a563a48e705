import type { ReactElement } from 'react';
import { Card, Detail, Dialog, Text } from '@/components/ui';
import type { Credentials } from '@/lib/api/users';

interface PasswordDialogProps {
  credentials: Credentials | null;
  onDone: () => void;
}

export function PasswordDialog({ credentials, onDone }: PasswordDialogProps): ReactElement | null {
  if (!credentials) return null;
  const { user, password } = credentials;
  return (
    <Dialog
      visible
      title={`Sign-in for ${user.displayName}`}
      message="Pass this on now: the password is shown only once. They can change it in Profile."
      confirmLabel="Done"
      cancelLabel={null}
      onConfirm={onDone}
      onCancel={onDone}
    >
      <Card filled>
        <Detail label="E-mail">
          <Text selectable>{user.email}</Text>
        </Detail>
        <Detail label="Password">
          <Text selectable variant="title" testID="generated-password">
            {password}
          </Text>
        </Detail>
      </Card>
    </Dialog>
  );
}
