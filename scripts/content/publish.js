import path from 'node:path';
import { listEditions, openEdition } from '../bibles/index.js';
import { BUILT_CONTENT } from '../paths.js';
import { whenStale } from '../whenStale.js';
import { lessonsByBook, sceneIds } from './lessons.js';
import { removeStale, versionOf, writeFiles } from './output.js';
import { passageFiles } from './passageFiles.js';
import { RECIPE } from './recipe.js';
import { readSources } from './sources.js';
import { textFiles } from './textFiles.js';
import { validateSources } from './validate.js';

const built = name => path.join(BUILT_CONTENT, name);

const passageNames = ({ lessons }, { id }) =>
  ['prayers', ...lessonsByBook(lessons).map(([book]) => book)].map(
    name => `passages/${id}/${name}.json`,
  );

/** The slow part, so each edition is redone only when its own inputs change. */
const publishPassages = (sources, edition, log) =>
  whenStale(
    {
      name: `passages-${edition.id}`,
      inputs: [
        ...RECIPE,
        'content/lessons',
        'content/prayers.json',
        ...['lessons', 'glossary.json', 'wordLists.json'].map(
          name => `content/${edition.language}/${name}`,
        ),
        built(`bibles/${edition.id}`),
      ],
      outputs: passageNames(sources, edition).map(built),
    },
    () => {
      log(`Building exercises: ${edition.name} (${edition.id})`);
      writeFiles(
        built(`passages/${edition.id}`),
        passageFiles(sources, edition, openEdition(edition.id)),
      );
    },
  );

const sceneFiles = ({ scenes }) =>
  Object.fromEntries(
    Object.entries(scenes).map(([book, own]) => [`scenes/${book}.json`, own]),
  );

/** The cards whose picture, their book's default, an earlier card already has. */
const repeatedScenes = ({ lessons, scenes }) =>
  lessonsByBook(lessons).flatMap(([book, own]) =>
    own
      .flatMap(sceneIds)
      .filter(id => !scenes[book][id])
      .slice(1),
  );

const catalogOf = (
  { lessons, heroes, portraits, badges, prayers },
  editions,
) => ({
  lessons,
  badges,
  heroes: heroes.map(hero => ({ ...hero, portrait: portraits[hero.id] })),
  prayers,
  editions,
});

/** Writes all built content but the Bibles. Invalid content writes nothing. */
export const publishContent = async ({ log }) => {
  const sources = readSources();
  validateSources(sources, openEdition('KJV').verse);
  const files = { ...textFiles(sources), ...sceneFiles(sources) };

  const editions = listEditions();
  const installed = editions.filter(edition => edition.installed);
  for (const edition of installed) {
    await publishPassages(sources, edition, log);
  }
  writeFiles(BUILT_CONTENT, files);
  removeStale(BUILT_CONTENT, [
    'bibles',
    'catalog.json',
    ...Object.keys(files),
    ...installed.flatMap(edition => passageNames(sources, edition)),
  ]);

  // The catalog comes last, since its version vouches for the rest.
  const catalog = {
    ...catalogOf(sources, editions),
    repeatedScenes: repeatedScenes(sources),
  };
  const version = versionOf(BUILT_CONTENT, catalog);
  writeFiles(BUILT_CONTENT, { 'catalog.json': { version, ...catalog } });
};
