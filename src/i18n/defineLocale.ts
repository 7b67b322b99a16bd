interface Messages {
  [key: string]: string | Messages;
}

type EnglishMessages<Japanese> = {
  [Key in keyof Japanese]: Japanese[Key] extends string ? string : EnglishMessages<Japanese[Key]>;
} & { [Key in keyof Japanese & string as `${Key}_one`]?: string };

/**
 * Declares one namespace. Both languages must have the same keys.
 *
 * For a plural, `key` holds the general form and English adds `key_one`. That lookup gives the same result on
 * Hermes, where `Intl.PluralRules` is missing and i18next applies the English rule to every language.
 */
export function defineLocale<Japanese extends Messages>(locale: {
  ja: Japanese;
  en: NoInfer<EnglishMessages<Japanese>>;
}): { ja: Japanese; en: EnglishMessages<Japanese> } {
  return locale;
}
