/** The code whose change makes built lessons stale. */
export const RECIPE = [
  'scripts/content',
  'rules/books.js',
  'rules/languages.js',
  'rules/scripture.js',
  'package-lock.json',
];
