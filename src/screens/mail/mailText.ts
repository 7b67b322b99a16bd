import type { z } from 'zod';

import { createRequiredTextSchema } from '../../utils/textSchema';

export const PLACEHOLDERS = ['student', 'school', 'time', 'points'] as const;

export const MAX_LENGTHS = { subject: 200, body: 10_000 };

export interface MailText {
  subject: string;
  body: string;
}

export interface Selection {
  start: number;
  end: number;
}

export function createMailTextShape(): Record<keyof MailText, z.ZodString> {
  return {
    subject: createRequiredTextSchema(MAX_LENGTHS.subject),
    body: createRequiredTextSchema(MAX_LENGTHS.body),
  };
}

/** Replaces `selection` in `text`, or appends when there is none. `cursor` is the index after the insertion. */
export function insertAtSelection(
  text: string,
  selection: Selection | undefined,
  insertion: string,
): { text: string; cursor: number } {
  const prefix = text.slice(0, selection?.start) + insertion;
  return { text: prefix + text.slice(selection?.end ?? text.length), cursor: prefix.length };
}

/** Returns whether a built-in template's blank, a run of underscores within a line of text, is still there. */
export function hasUnfilledBlank({ subject, body }: MailText): boolean {
  return [subject, ...body.split('\n')].some((line) => /[_＿]{3}/.test(line) && /[^_＿\s]/.test(line));
}
