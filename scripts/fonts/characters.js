import fs from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../../rules/languages.js';
import { BUILT_CONTENT } from '../paths.js';
import { filesAt } from '../whenStale.js';

export const CATALOG = path.join(BUILT_CONTENT, 'catalog.json');

// Kept whatever the content holds, for names, numbers and dates.
const COMMON_RANGES = [
  [0x0020, 0x017f], // Latin, with its accented letters
  [0x2000, 0x206f], // punctuation
  [0x20a0, 0x20bf], // currency signs
  [0x2190, 0x221e], // arrows, minus and infinity
  [0x3000, 0x30ff], // CJK punctuation and kana
  [0xff01, 0xff5e], // full-width forms
];

const commonText = () => [
  ...COMMON_RANGES.map(([first, last]) =>
    String.fromCodePoint(
      ...Array.from({ length: last - first + 1 }, (_, step) => first + step),
    ),
  ),
  ...Object.values(LANGUAGES).map(({ name }) => name),
];

const foldersOf = (language, editions) =>
  [
    path.join('text', language),
    ...editions
      .filter(edition => edition.language === language)
      .map(edition => path.join('bibles', edition.id)),
  ].map(folder => path.join(BUILT_CONTENT, folder));

/** Each character that the app can show in these languages, once. */
export const charactersOf = languages => {
  const catalog = fs.readFileSync(CATALOG, 'utf8');
  const { editions } = JSON.parse(catalog);
  const characters = new Set([...commonText(), catalog].join(''));
  const files = languages
    .flatMap(language => foldersOf(language, editions))
    .flatMap(filesAt);
  for (const file of files) {
    const text = fs.readFileSync(file, 'utf8');
    for (const character of text.match(/[^\p{ASCII}]/gu) ?? []) {
      characters.add(character);
    }
  }
  return [...characters].join('');
};
