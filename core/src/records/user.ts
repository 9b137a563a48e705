import { z } from 'zod';
import type { Instant } from '../time';
import { optionalText, requiredText, type Stored } from './fields';

export const ROLES = ['officer', 'supervisor'] as const;
export type Role = (typeof ROLES)[number];

const emailField = z
  .string('Enter an e-mail address.')
  .trim()
  .toLowerCase()
  .normalize()
  .max(254, 'Use at most 254 characters.')
  .regex(/^[^\s@\0]+@[^\s@\0]+$/, 'Enter an e-mail address, such as name@example.com.');

export const inviteInput = z.object({
  email: emailField,
  displayName: requiredText('a name'),
  role: z.enum(ROLES, 'Choose a role.'),
});
export type InviteInput = z.output<typeof inviteInput>;

export const userInput = inviteInput.extend({
  active: z.boolean().default(true),
  pushToken: optionalText(),
});

export interface User extends Stored, z.output<typeof userInput> {
  createdAt: Instant;
}

const typedPassword = z.string('Enter the password.').max(200, 'Use at most 200 characters.');

export const signInInput = z.object({
  email: emailField,
  password: typedPassword.min(1, 'Enter the password.'),
});
export type SignInInput = z.output<typeof signInInput>;

export const newPasswordField = typedPassword.min(10, 'Use at least 10 characters.');

export const passwordChangeInput = z.object({
  currentPassword: typedPassword.min(1, 'Enter your current password.'),
  newPassword: newPasswordField,
});
export type PasswordChangeInput = z.output<typeof passwordChangeInput>;

export const WRONG_CREDENTIALS = 'Wrong e-mail or password';
export const ACCOUNT_DISABLED = 'Account disabled, contact your supervisor';
