import fs from 'node:fs';
import path from 'node:path';
import { BOOKS } from '../rules/books.js';
import { LANGUAGE_CODES } from '../rules/languages.js';
import { CONTENT } from './paths.js';

const readJson = file =>
  JSON.parse(fs.readFileSync(path.join(CONTENT, file), 'utf8'));

const readIfPresent = (file, otherwise) =>
  fs.existsSync(path.join(CONTENT, file)) ? readJson(file) : otherwise;

/** What the server needs of content/, read from the sources so that no build is needed. */
export const readContent = () => ({
  lessons: BOOKS.flatMap(book =>
    readIfPresent(`lessons/${book}.json`, []).map(lesson => ({
      ...lesson,
      book,
    })),
  ),
  heroes: readJson('heroes.json'),
  badges: readJson('badges.json'),
  refusals: Object.fromEntries(
    LANGUAGE_CODES.map(code => [
      code,
      readIfPresent(`${code}/refusals.json`, {}),
    ]),
  ),
});
