import path from 'node:path';
import { isInMirror, obtainArchive } from './archives.js';
import { compileEdition } from './compile.js';
import { allEditions, builtBooks } from './editions.js';
import { namesIn, remove, writeFile } from './files.js';
import { bookFile, foldersOf } from './folders.js';
import { openStamps } from './stamps.js';

const writeBooks = (folders, editionId, books) => {
  builtBooks(folders, editionId)
    .filter(id => !books.some(book => book.id === id))
    .forEach(id => remove(bookFile(folders, editionId, id)));
  for (const book of books) {
    writeFile(bookFile(folders, editionId, book.id), JSON.stringify(book));
  }
};

/**
 * Builds each stale edition. One whose source cannot be had is reported through
 * `log`, and the rest go on. `only` limits the build to some edition ids.
 */
export const buildBibles = async ({
  download = true,
  log = () => {},
  mirror = process.env.BIBLE_MIRROR,
  only,
  stallMs,
  ...options
} = {}) => {
  const folders = foldersOf(options);
  const stamps = openStamps(folders);
  const uninstall = id => remove(path.join(folders.outDir, id));

  // Text whose import was deleted must not go on shipping.
  const editions = allEditions(folders).filter(edition => edition.format);
  namesIn(folders.outDir)
    .filter(id => !editions.some(edition => edition.id === id))
    .forEach(uninstall);

  const isStale = edition =>
    !stamps.isFresh(edition) ||
    (mirror && edition.file && !isInMirror(edition, mirror));
  const stale = editions
    .filter(edition => only?.includes(edition.id) ?? true)
    .filter(isStale);

  // All at once, so that a dead network costs one wait and not nine.
  const archives = await Promise.allSettled(
    stale.map(
      edition =>
        edition.file &&
        obtainArchive(edition, { ...folders, mirror, download, log, stallMs }),
    ),
  );

  stale.forEach((edition, index) => {
    const { value: archive, reason } = archives[index];
    const label = `${edition.name} (${edition.id})`;
    if (!reason) {
      log(`Building Bible ${index + 1} of ${stale.length}: ${label}`);
      const books = compileEdition(edition, { folders, archive });
      stamps.clear(edition);
      writeBooks(folders, edition.id, books);
      stamps.save(edition);
    } else if (!mirror && builtBooks(folders, edition.id).length > 0) {
      log(`${label} stays as last built: ${reason.message}`);
    } else {
      uninstall(edition.id);
      log(`${label} is not installed: ${reason.message}`);
    }
  });
};
