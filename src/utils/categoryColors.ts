import { schedule } from '../i18n/locales/schedule';
import { categoryColors } from '../styles/theme';

type CategoryColors = (typeof categoryColors)[keyof typeof categoryColors];

const colorsByPreset = {
  lesson: categoryColors.indigo,
  test: categoryColors.amber,
  meeting: categoryColors.green,
  event: categoryColors.pink,
  course: categoryColors.sky,
  closure: categoryColors.red,
};

export const CATEGORY_PRESETS = Object.keys(colorsByPreset) as (keyof typeof colorsByPreset)[];

// Both languages are listed, because an item keeps its category's text when the language changes.
const colorsByName = new Map<string, CategoryColors>(
  [schedule.ja, schedule.en].flatMap(({ categories }) =>
    CATEGORY_PRESETS.map((preset) => [categories[preset].toLowerCase(), colorsByPreset[preset]] as const),
  ),
);

const customColors = [categoryColors.purple, categoryColors.teal, categoryColors.orange, categoryColors.lime];

/** A preset has a fixed colour. Any other category gets one from its text, the same on every device. */
export function getCategoryColors(category: string): CategoryColors {
  const name = category.trim().toLowerCase();
  if (name === '') return categoryColors.grey;
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return colorsByName.get(name) ?? customColors[checksum % customColors.length] ?? categoryColors.grey;
}
