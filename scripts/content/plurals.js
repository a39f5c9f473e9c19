import { LANGUAGES } from '../../rules/languages.js';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** `days_one` is the form `one` of the stem `days`; a plain key has no form. */
export const splitPlural = key => ({
  stem: key.replace(PLURAL_SUFFIX, ''),
  form: key.match(PLURAL_SUFFIX)?.[1],
});

export const pluralRules = code => new Intl.PluralRules(LANGUAGES[code].locale);

export const pluralForms = code =>
  pluralRules(code).resolvedOptions().pluralCategories;

/**
 * Spanish, French, Italian and Portuguese use `_many` only for millions, so a
 * catalogue may leave it out. i18next does not then fall back to `_other`.
 */
export const withManyForms = (strings, code) =>
  Object.fromEntries(
    Object.entries(strings).flatMap(([key, value]) => {
      if (typeof value !== 'string') {
        return [[key, withManyForms(value, code)]];
      }
      const { stem, form } = splitPlural(key);
      const many = `${stem}_many`;
      return form === 'other' && pluralForms(code).includes('many')
        ? [
            [key, value],
            [many, strings[many] ?? value],
          ]
        : [[key, value]];
    }),
  );
