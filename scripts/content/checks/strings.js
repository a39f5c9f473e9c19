import { bookNames } from '../sources.js';

const flatten = (value, key) =>
  typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value ?? {}).flatMap(([name, inner]) =>
        flatten(inner, key ? `${key}.${name}` : name),
      );

/**
 * Every string of a language by its dotted key, such as `lesson.check`,
 * `books.GEN` or `lessons.gen-ark.cards.0.story`. Book aliases are left out,
 * since each language has its own number of them.
 */
export const stringsOf = language =>
  new Map(
    flatten({
      ...language.areas,
      refusals: language.refusals,
      books: bookNames(language),
      heroes: language.heroes,
      prayers: language.prayers,
      glossary: language.glossary,
      lessons: Object.assign({}, ...Object.values(language.lessons)),
    }),
  );

/** `{{values}}`, `$t(nested.keys)` and `<tags>`: what a translator must keep. */
export const PLACEHOLDER = /\{\{.*?\}\}|\$t\(.*?\)|<\/?\w+\s*\/?>/g;
