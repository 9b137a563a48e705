import { useState, type ReactElement } from 'react';
import { Button, Card, Detail, Dialog, Text } from '@/components/ui';
import type { Credentials } from '@/lib/api/users';
import { copyText } from '@/lib/services/device/clipboard';

interface PasswordDialogProps {
  credentials: Credentials | null;
  onDone: () => void;
}

/** It answers on itself, since a toast would lie beneath the dialog. */
function CopyButton({ password }: { password: string }): ReactElement {
  const [label, setLabel] = useState('Copy');
  const copy = (): Promise<void> =>
    copyText(password).then((copied) => setLabel(copied ? 'Copied' : 'Not copied: select it'));
  return <Button variant="outlined" icon="content-copy" label={label} onPress={copy} />;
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
      <CopyButton password={password} />
    </Dialog>
  );
}
