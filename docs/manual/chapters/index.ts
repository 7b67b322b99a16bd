import type { Part } from '../types';
import { firstDay } from './firstDay';
import { frontDesk } from './frontDesk';
import { kiosk } from './kiosk';
import { mail } from './mail';
import { office } from './office';
import { students } from './students';

// The cover and the contents come first.
const FIRST_CHAPTER_PAGE = 3;

export const parts: Part[] = [firstDay, kiosk, frontDesk, students, mail, office];

export function getPageNumber(chapterId: string): number {
  const index = parts.flatMap(({ chapters }) => chapters).findIndex(({ id }) => id === chapterId);
  if (index < 0) throw new Error(`No chapter has the id ${chapterId}.`);
  return FIRST_CHAPTER_PAGE + index;
}
