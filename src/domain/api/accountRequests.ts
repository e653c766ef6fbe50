import { object, string } from 'yup';
import { emailSchema, SIGN_IN_CODE_LENGTH } from '../account';
import type { Language } from '../settings';

export const sendCodeRequestSchema = object({
  email: emailSchema,
  language: string<Language>().required().oneOf(['en', 'de']),
}).noUnknown();

export const verifyCodeRequestSchema = object({
  email: emailSchema,
  code: string().required().length(SIGN_IN_CODE_LENGTH).matches(/^\d+$/),
}).noUnknown();

export const deleteAccountRequestSchema = object({}).noUnknown();

export interface VerifyCodeResponse {
  customToken: string;
  isNewUser: boolean;
}
