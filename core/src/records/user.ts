import { z } from 'zod';
import type { Instant } from '../time';
import { idField, instantField, optionalText, requiredText, type Stored } from './fields';

export const ROLES = ['officer', 'supervisor'] as const;
export type Role = (typeof ROLES)[number];

const EMAIL_NEEDED = 'Enter an e-mail address, such as name@example.com.';

/** Loose, since an account may have been made with any such address. */
const emailField = z
  .string('Enter an e-mail address.')
  .trim()
  .toLowerCase()
  .normalize()
  .max(254, 'Use at most 254 characters.')
  .regex(/^[^\s@\0]+@[^\s@\0]+$/, { error: EMAIL_NEEDED, abort: true });

/** In any script, with a dot in its domain and no stray punctuation. */
const NEW_EMAIL = /^[^,;:<>()"]+@([^.,;:<>()"'/\\]+\.)+[^.,;:<>()"'/\\]{2,}$/;

export const inviteInput = z.object({
  email: emailField.regex(NEW_EMAIL, EMAIL_NEEDED),
  displayName: requiredText('a name'),
  role: z.enum(ROLES, 'Choose a role.'),
});
export type InviteInput = z.output<typeof inviteInput>;

export const userInput = inviteInput.extend({
  email: emailField,
  active: z.boolean().default(true),
  pushToken: optionalText(),
});

export interface User extends Stored, z.output<typeof userInput> {
  createdAt: Instant;
  /** Until a password that the `patrol` command printed is changed. */
  passwordWasPrinted?: boolean;
}

const typedPassword = z.string('Enter the password.').max(200, 'Use at most 200 characters.');

export const signInInput = z.object({
  email: emailField,
  password: typedPassword.min(1, 'Enter the password.'),
  restoreCode: z.string().max(100, 'Use at most 100 characters.').nullish(),
});
export type SignInInput = z.output<typeof signInInput>;

export const newPasswordField = typedPassword.trim().min(10, 'Use at least 10 characters.');

export const passwordChangeInput = z
  .object({
    currentPassword: typedPassword.min(1, 'Enter your current password.'),
    newPassword: newPasswordField,
  })
  .refine(
    (typed) =>
      typed.newPassword.normalize('NFKC') !== typed.currentPassword.normalize('NFKC').trim(),
    {
      path: ['newPassword'],
      error: 'Choose a password other than the current one.',
    },
  );
export type PasswordChangeInput = z.output<typeof passwordChangeInput>;

/** Without `at` it ends whatever shift is running. With it, only `shiftId`, as of then. */
export const signOutInput = z.object({ at: instantField.nullish(), shiftId: idField.nullish() });
export type SignOutInput = z.output<typeof signOutInput>;

export const WRONG_CREDENTIALS = 'Wrong e-mail or password';
export const ACCOUNT_DISABLED = 'Account disabled, contact your supervisor';
