import fs from 'node:fs';
import path from 'node:path';
import { LANGUAGE_CODES } from '../../rules/languages.js';
import { readJson } from '../bibles/files.js';
import { CONTENT } from '../paths.js';
import { languageFaults } from './checks/index.js';
import { runCommand } from './contentError.js';
import { readLanguage, readSources } from './sources.js';

const BADGES = path.join(CONTENT, 'badges.json');

/** English left in a translation counts as missing. */
const countMissing = (code, english) =>
  languageFaults(code, readLanguage(code), english).filter(({ kind }) =>
    ['missing', 'english'].includes(kind),
  ).length;

const reportOf = ({ lessons, heroes, scenes, languages }) => ({
  lessons: lessons.map(({ id, book, steps }) => ({
    id,
    book,
    steps: steps.map(({ type }) => type),
  })),
  heroes: heroes.length,
  badges: fs.existsSync(BADGES) ? readJson(BADGES).length : 0,
  artworks: Object.values(scenes).flatMap(Object.keys).length,
  missingStrings: Object.fromEntries(
    LANGUAGE_CODES.map(code => [code, countMissing(code, languages.en)]),
  ),
});

await runCommand(() => console.log(JSON.stringify(reportOf(readSources()))));
