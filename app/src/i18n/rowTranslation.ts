import type { FlatNamespace, TFunction, TOptions } from 'i18next';
import { useSyncExternalStore } from 'react';
import { i18n } from './setup';

type Translate = (key: string, options?: TOptions) => string;

const translators = new Map<string, Translate>();

function watchLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

const currentLanguage = (): string => i18n.language;

export function useLanguage(): string {
  return useSyncExternalStore(watchLanguage, currentLanguage);
}

/** Keeps the texts that depend on nothing, or on a count alone. */
function remembering(translate: Translate): Translate {
  const texts = new Map<string, string>();
  return (key, options = {}) => {
    if (Object.keys(options).some(name => name !== 'count'))
      return translate(key, options);
    const name = `${key} ${options.count}`;
    const text = texts.get(name) ?? translate(key, options);
    texts.set(name, text);
    return text;
  };
}

/** For the rows of lists. `useTranslation` builds a translator for each component, and looks each text up anew. */
export function useRowTranslation<Namespace extends FlatNamespace>(
  namespace: Namespace,
): TFunction<Namespace> {
  const language = useLanguage();
  const name = `${language} ${namespace}`;
  const translate =
    translators.get(name) ??
    remembering(i18n.getFixedT(language, namespace) as Translate);
  translators.set(name, translate);
  return translate as TFunction<Namespace>;
}
