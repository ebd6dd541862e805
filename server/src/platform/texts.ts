import { type Language, languages } from '@doorstep/contract';
import { createInstance } from 'i18next';

type Singular<Key> = Key extends `${infer Base}_${'one' | 'many' | 'other'}`
  ? Base
  : Key;

type KeysOf<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string
    ? Singular<Key>
    : `${Key}.${KeysOf<Texts[Key]>}`;
}[keyof Texts & string];

export type TextValues = Record<string, string | number>;

export type Translate<Texts> = (
  language: Language,
  key: KeysOf<Texts>,
  values?: TextValues,
) => string;

/** A feature's locale files, as a function. A missing French key fails tsc. */
export function defineTexts<Texts extends object>(
  texts: { en: Texts } & Record<Language, NoInfer<Texts>>,
): Translate<Texts> {
  const i18n = createInstance();
  void i18n.init({
    initAsync: false,
    fallbackLng: 'en',
    resources: Object.fromEntries(
      languages.map(language => [language, { translation: texts[language] }]),
    ),
    // The server writes plain text, never HTML.
    interpolation: { escapeValue: false },
  });
  return (lng, key, values) =>
    i18n.t(key as string, {
      lng,
      replace: values,
      count: values?.count as number | undefined,
    });
}

/** The best of our languages for an Accept-Language header. */
export function chooseLanguage(header: string | undefined): Language {
  let best: Language = 'en';
  let bestWeight = 0;
  for (const choice of header?.toLowerCase().split(',') ?? []) {
    const [tag = '', weight = '1'] = choice.replace(/\s/g, '').split(';q=');
    const language = languages.find(known => known === tag.split('-')[0]);
    if (language && Number(weight) > bestWeight) {
      best = language;
      bestWeight = Number(weight);
    }
  }
  return best;
}
