const KATAKANA_OFFSET = 0x60;

const KANA_ROWS = {
  あ: 'ぁあぃいぅうぇえぉお',
  か: 'かゕきくけゖこ',
  さ: 'さしすせそ',
  た: 'たちっつてと',
  な: 'なにぬねの',
  は: 'はひふへほ',
  ま: 'まみむめも',
  や: 'ゃやゅゆょよ',
  ら: 'らりるれろ',
  わ: 'ゎわゐゑをん',
};

/** A row of the kana table, `A` for Latin names, or `other` (such as a kanji name with no reading). */
export type Initial = keyof typeof KANA_ROWS | 'A' | 'other';

const KANA_INITIALS = Object.keys(KANA_ROWS) as (keyof typeof KANA_ROWS)[];

export const INITIALS: Initial[] = [...KANA_INITIALS, 'A', 'other'];

/** Folds width, case, katakana and whitespace, so that `ｱｵｷ ﾋﾅ` and `あおきひな` compare equal. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[ァ-ヶ]/g, (katakana) => String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET));
}

// String#normalize is a native call on Hermes, and a roster has few distinct first characters.
const initialsByCharacter = new Map<string, Initial>();

/** Returns the letter-bar group of a reading or name. */
export function getInitial(text: string): Initial {
  const character = text.trimStart().charAt(0);
  const initial = initialsByCharacter.get(character) ?? classifyCharacter(character);
  initialsByCharacter.set(character, initial);
  return initial;
}

function classifyCharacter(character: string): Initial {
  // NFD separates voicing marks and accents from the base character.
  const baseCharacter = normalizeForSearch(character).normalize('NFD').charAt(0);
  if (baseCharacter === '') return 'other';
  if (/[a-z]/.test(baseCharacter)) return 'A';
  return KANA_INITIALS.find((initial) => KANA_ROWS[initial].includes(baseCharacter)) ?? 'other';
}
