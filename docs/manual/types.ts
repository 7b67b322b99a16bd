import type { FigureName } from './figures';

export type Localized<TValue> = Record<'ja' | 'en', TValue>;

/** `steps` are numbered, `notes` are bulleted, and `rows` form a two-column table. */
export type Section = { heading: string } & (
  { steps: string[] } | { notes: string[] } | { rows: [string, string][] }
);

/** Every text may contain the markup that markup.ts describes. */
export interface ChapterText {
  title: string;
  lead: string;
  /** One for each of the chapter's figures. */
  captions: string[];
  sections: Section[];
  tip: string;
}

/** A chapter fills exactly one page. */
export interface Chapter extends Localized<ChapterText> {
  id: string;
  figures: FigureName[];
}

export interface Part {
  title: Localized<string>;
  /** A FontAwesome5 name. */
  icon: string;
  chapters: Chapter[];
}
