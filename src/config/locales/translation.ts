import type { Language } from '../model.ts';

/** The shape of an English text tree, so that a missing or stray key in another language fails the build. */
type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};

/** One subject's texts. All are typed as the English, from which i18next reads each text's placeholders. */
export function inFourLanguages<const English>(
  texts: { en: English } & Record<Exclude<Language, 'en'>, NoInfer<Translation<English>>>,
): Record<Language, English> {
  return texts as Record<Language, English>;
}
