import { z } from 'zod';

import { countCodePoints } from '@/lib/format';

const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;
export const CODE_LENGTH = 6;

/** The schemas' messages, which are keys of `account:fieldErrors`. */
export type FieldErrorKey =
  | 'emailMissing'
  | 'emailInvalid'
  | 'passwordMissing'
  | 'passwordShort'
  | 'passwordLong'
  | 'passwordWrong';

export type Credentials = { email: string; password: string };

/** Keyboards add spaces after a dot and after a suggestion. No address contains one. */
export const emailSchema = z
  .string()
  .overwrite((email) => email.replace(/\s/g, '').toLowerCase())
  .min(1, 'emailMissing')
  .max(MAX_EMAIL_LENGTH, { error: 'emailInvalid', abort: true })
  .regex(/^[^@]+@[^@]+\.[^@]+$/, 'emailInvalid');

// The server applies its limits to the NFC form.
export const newPasswordSchema = z
  .string()
  .normalize('NFC')
  .refine((password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH, 'passwordShort')
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    'passwordLong',
  );

export const loginSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'passwordMissing').max(MAX_PASSWORD_BYTES, 'passwordWrong'),
});
export const newCredentialsSchema = z.object({ email: emailSchema, password: newPasswordSchema });

/** The code's digits in `text`. A whole code pasted after `previousCode` replaces it. */
export function parseCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isReplacement = digits.length === previousCode.length + CODE_LENGTH;
  return isReplacement ? digits.slice(-CODE_LENGTH) : digits.slice(0, CODE_LENGTH);
}

/** The English word is accepted in every language. */
export function isDeletionConfirmed(text: string, translatedWord: string): boolean {
  return ['DELETE', translatedWord].includes(text.trim().toUpperCase());
}
