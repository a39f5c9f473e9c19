import fs from 'node:fs';
import path from 'node:path';
import { CONTENT, ROOT } from '../paths.js';
import { builtBooks } from './editions.js';
import {
  filesBelow,
  packageFile,
  readJson,
  remove,
  sha256,
  writeFile,
} from './files.js';

const recipeFiles = () => [
  ...[
    path.join(ROOT, 'scripts', 'bibles'),
    path.join(CONTENT, 'numbering'),
  ].flatMap(folder => filesBelow(folder).map(name => path.join(folder, name))),
  path.join(ROOT, 'rules', 'books.js'),
  path.join(ROOT, 'rules', 'scripture.js'),
];

/** Remembers, for one output folder, what each edition was last built from. */
export const openStamps = folders => {
  const recipe = sha256(
    Buffer.concat(recipeFiles().map(file => fs.readFileSync(file))),
  );
  const folder = path.join(
    folders.cacheDir,
    'stamps',
    sha256(folders.outDir).slice(0, 12),
  );
  const stampOf = edition =>
    JSON.stringify({
      recipe,
      edition,
      version:
        edition.package &&
        readJson(packageFile(edition.package, 'package.json')).version,
      books: builtBooks(folders, edition.id),
    });
  const fileOf = edition => path.join(folder, edition.id);

  return {
    isFresh: edition =>
      fs.existsSync(fileOf(edition)) &&
      fs.readFileSync(fileOf(edition), 'utf8') === stampOf(edition),
    clear: edition => remove(fileOf(edition)),
    save: edition => writeFile(fileOf(edition), stampOf(edition)),
  };
};
