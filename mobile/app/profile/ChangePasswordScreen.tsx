import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeInput } from '@patrol/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { BoundText } from '@/components/forms';
import { Button, Meta, Screen } from '@/components/ui';
import { useChangePassword } from '@/lib/hooks/account/useChangePassword';
import type { ScreenProps } from '../navigation/routes';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const change = useChangePassword();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(passwordChangeInput),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const save = handleSubmit(async (typed) => {
    const message = await change(typed);
    if (message) setError('currentPassword', { message }, { shouldFocus: true });
    else navigation.goBack();
  });
  return (
    <Screen
      title="Change password"
      footer={<Button large icon="check" label="Save password" onPress={save} />}
    >
      <BoundText
        control={control}
        name="currentPassword"
        label="Current password"
        secure
        autoComplete="current-password"
        returnKeyType="next"
        onSubmit={() => setFocus('newPassword')}
      />
      <BoundText
        control={control}
        name="newPassword"
        label="New password"
        hint="At least 10 characters."
        secure
        autoComplete="new-password"
      />
      <Meta>This needs a connection, and signs you out on your other devices.</Meta>
    </Screen>
  );
}
