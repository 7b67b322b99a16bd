import { z } from 'zod';

import { i18n } from '../i18n';
import { createEmailSchema } from './email';

export const MIN_PASSWORD_LENGTH = 8;
export const PIN_LENGTH = 4;

export function createAccountEmailSchema(): z.ZodString {
  return createEmailSchema(i18n.t('validation.email'));
}

export function createPasswordSchema(): z.ZodString {
  return z.string().min(1, i18n.t('validation.required'));
}

export function createNewPasswordSchema(): z.ZodString {
  return z
    .string()
    .min(MIN_PASSWORD_LENGTH, i18n.t('passwordTooShort', { ns: 'auth', min: MIN_PASSWORD_LENGTH }));
}

/** Accepts full-width digits, which a Japanese keyboard can produce, and returns ASCII digits. */
export function createDigitsSchema(digitCount: number, message: string): z.ZodString {
  return z
    .string()
    .normalize('NFKC')
    .trim()
    .regex(new RegExp(`^[0-9]{${digitCount}}$`), message);
}

export function createPinSchema(): z.ZodString {
  return createDigitsSchema(PIN_LENGTH, i18n.t('pin.invalid', { ns: 'settings' }));
}
