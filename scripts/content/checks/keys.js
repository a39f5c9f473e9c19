import { pluralForms, pluralRules, splitPlural } from '../plurals.js';
import { PLACEHOLDER } from './strings.js';

/** A key such as the refusal `too_many` only looks like a plural. */
const formOf = (key, english) => {
  const { stem, form } = splitPlural(key);
  return form === 'one' || english.has(`${stem}_other`) ? form : undefined;
};

/** The keys that a language may have, given English and its own plural rules. */
const allowedKeys = (code, english) =>
  new Set(
    [...english.keys()].flatMap(key => {
      const { stem } = splitPlural(key);
      const form = formOf(key, english);
      // i18next looks for `_zero` in every language, whatever its rules.
      return form && form !== 'zero'
        ? pluralForms(code).map(own => `${stem}_${own}`)
        : [key];
    }),
  );

export const keyFaults = ({ code, own, english }) => {
  const allowed = allowedKeys(code, english);
  return [
    ...[...allowed]
      .filter(key => !own.has(key) && formOf(key, english) !== 'many')
      .map(key => ({ kind: 'missing', key, cause: 'is missing' })),
    ...[...own.keys()]
      .filter(key => !allowed.has(key))
      .map(key => ({
        kind: 'extra',
        key,
        cause: formOf(key, english)
          ? 'is a plural form that this language lacks'
          : 'is not an English key',
      })),
  ];
};

/** The English strings that one key translates: its own form, and `_other`. */
export const originalsOf = (key, english) => {
  const { stem, form } = splitPlural(key);
  return [key, ...(form ? [`${stem}_other`] : [])]
    .filter(original => english.has(original))
    .map(original => english.get(original));
};

const placeholdersOf = text =>
  [...new Set(text.match(PLACEHOLDER)?.map(one => one.replace(/\s/g, '')))]
    .sort()
    .join(' ');

// French counts 0 as "one", and Tagalog most numbers, so there `_one` must
// show the number even where English spells it out.
const oneMeansOne = code =>
  [0, 2].every(count => pluralRules(code).select(count) !== 'one');

export const placeholderFaults = ({ code, own, english }) =>
  [...own].flatMap(([key, text]) => {
    const mustCount = splitPlural(key).form === 'one' && !oneMeansOne(code);
    const wanted = originalsOf(key, english)
      .slice(mustCount ? -1 : 0)
      .map(placeholdersOf);
    if (wanted.length === 0 || wanted.includes(placeholdersOf(text))) {
      return [];
    }
    const cause = `has the placeholders [${placeholdersOf(text)}] for [${
      wanted[0]
    }]`;
    return [{ kind: 'placeholder', key, cause }];
  });
