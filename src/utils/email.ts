import { z } from 'zod';

/**
 * Returns whether `text` has the shape of an email address. The server has the full rule; `z.email()` would
 * refuse addresses that it accepts, such as docomo's `taro..y@` and full-width input.
 */
export function isEmailAddress(text: string): boolean {
  return /^.+@[^\s@]+[.。][^\s@]+$/.test(text.normalize('NFKC').trim());
}

/** Returns the zod rule for an email field; `message` is the error shown on the field. */
export function createEmailSchema(message: string): z.ZodString {
  return z.string().trim().refine(isEmailAddress, message);
}
