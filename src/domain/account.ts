import { string } from 'yup';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 5;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_DISPLAY_NAME_LENGTH = 80;
const MAX_EMAIL_LENGTH = 254;

export interface Account {
  id: string;
  email: string;
  /** Empty until the user sets one. */
  displayName: string;
}

/** yup accepts a domain without a dot, which Firebase Authentication refuses. */
export const emailSchema = string()
  .required()
  .max(MAX_EMAIL_LENGTH)
  .email()
  .matches(/\.[^.@]+$/);

/** Firebase Authentication compares addresses without case. */
export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}
