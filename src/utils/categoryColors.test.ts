import { categoryColors } from '../styles/theme';
import { getCategoryColors } from './categoryColors';

test.each(['テスト', 'Test', ' test '])('the preset %j has the same colour in both languages', (category) => {
  expect(getCategoryColors(category)).toBe(categoryColors.amber);
});

test('a custom category does not take the colour of a preset or of no category', () => {
  const { purple, teal, orange, lime } = categoryColors;
  expect([purple, teal, orange, lime]).toContain(getCategoryColors('自習'));
});
