import { listBadges } from '../../rules/badges.js';
import { BOOK_SCENE } from '../../rules/catalog.js';
import { LANGUAGE_CODES } from '../../rules/languages.js';
import { languageFaults } from './checks/index.js';
import { runCommand } from './contentError.js';
import { readLanguage, readSources } from './sources.js';

/** English left in a translation counts as missing. */
const countMissing = (code, english) =>
  languageFaults(code, readLanguage(code), english).filter(({ kind }) =>
    ['missing', 'english'].includes(kind),
  ).length;

const reportOf = ({ lessons, heroes, badges, scenes, languages }) => ({
  lessons: lessons.map(({ id, book, steps }) => ({
    id,
    book,
    steps: steps.map(({ type }) => type),
  })),
  heroes: heroes.length,
  badges: listBadges(badges).length,
  artworks: Object.values(scenes)
    .flatMap(Object.keys)
    .filter(id => id !== BOOK_SCENE).length,
  missingStrings: Object.fromEntries(
    LANGUAGE_CODES.map(code => [code, countMissing(code, languages.en)]),
  ),
});

await runCommand(() => console.log(JSON.stringify(reportOf(readSources()))));
