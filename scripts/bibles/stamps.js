import fs from 'node:fs';
import path from 'node:path';
import { ROOT } from '../paths.js';
import { filesAt } from '../whenStale.js';
import { builtBooks } from './editions.js';
import { packageFile, readJson, remove, sha256, writeFile } from './files.js';

// The code and data that decide what a built book holds.
const RECIPE = [
  'scripts/bibles',
  'content/numbering',
  'rules/books.js',
  'rules/scripture.js',
];

const recipeFiles = () => RECIPE.flatMap(at => filesAt(path.join(ROOT, at)));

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
