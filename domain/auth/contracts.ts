import * as z from 'zod';
import { defineContract, returns } from '../calls/contract';
import { emailField } from '../fields';

export const SET_PASSWORD_PATH = 'set-password/:token';

const SHORTEST_PASSWORD = 10;
const LONGEST_PASSWORD = 200;
export const PASSWORD_ADVICE = `Use at least ${SHORTEST_PASSWORD} characters`;

export const newPasswordField = z
  .string()
  .min(SHORTEST_PASSWORD, PASSWORD_ADVICE)
  .max(LONGEST_PASSWORD, `Use at most ${LONGEST_PASSWORD} characters`);

const tokenField = z.string().max(1_000);

/** Whom a working set-password link is for. */
export interface LinkHolder {
  email: string;
  organisationName: string;
  invited: boolean;
}

export const requestPasswordResetCall = defineContract({
  name: 'requestPasswordReset',
  endpoint: 'actions',
  roles: 'anyone',
  input: z.object({ email: emailField }),
  result: returns<null>(),
});

export const checkPasswordLinkCall = defineContract({
  name: 'checkPasswordLink',
  endpoint: 'actions',
  roles: 'anyone',
  input: z.object({ token: tokenField }),
  result: returns<LinkHolder>(),
});

export const setPasswordCall = defineContract({
  name: 'setPassword',
  endpoint: 'actions',
  roles: 'anyone',
  input: z.object({ token: tokenField, password: newPasswordField }),
  result: returns<null>(),
});
