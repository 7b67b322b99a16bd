import { getDeviceLanguage, i18n } from '.';
import * as locales from './locales';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

const getVariableNames = (message: string) => [...new Set(message.match(/{{\w+/g))].sort();

test.each([
  [['ja'], 'ja'],
  [['en', 'ja'], 'en'],
  [['zh', 'ja'], 'ja'],
  [['fr'], 'en'],
])('device languages %j select %s', (languageCodes, expected) => {
  expect(getDeviceLanguage(languageCodes.map((languageCode) => ({ languageCode })))).toBe(expected);
});

test.each(Object.entries(locales))('both languages of %s use the same variables', (_name, { ja, en }) => {
  const englishMessages = new Map(flattenMessages(en));
  const mismatches = flattenMessages(ja).filter(
    ([key, message]) =>
      !key.endsWith('_one') &&
      String(getVariableNames(message)) !== String(getVariableNames(englishMessages.get(key) ?? '')),
  );
  expect(mismatches).toEqual([]);
});

describe('without Intl.PluralRules, as on Hermes', () => {
  beforeEach(() => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });
    i18n.services.pluralResolver.clearCache();
  });
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['en', 1, '1 entry has not been sent'],
    ['en', 2, '2 entries have not been sent'],
    ['ja', 1, '未送信の記録が1件あります'],
    ['ja', 2, '未送信の記録が2件あります'],
  ])('%s with count %i gives "%s"', (lng, count, expected) => {
    expect(i18n.t('signOut.unsentTitle', { ns: 'settings', lng, count })).toBe(expected);
  });
});
