import type { InviteInput } from '@patrol/core';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { BoundChips, BoundText } from '@/components/forms';
import { optionsOf } from '@/components/ui';
import { ROLE_LABELS } from './roles';

interface UserFieldsProps {
  control: Control<InviteInput, unknown, InviteInput>;
  autoFocus?: boolean;
}

export function UserFields({ control, autoFocus }: UserFieldsProps): ReactElement {
  return (
    <>
      <BoundText
        control={control}
        name="displayName"
        label="Name"
        keypad="name"
        autoFocus={autoFocus}
      />
      <BoundText control={control} name="email" label="E-mail" keypad="email" autoComplete="off" />
      <BoundChips control={control} name="role" label="Role" options={optionsOf(ROLE_LABELS)} />
    </>
  );
}
