import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { namesIn, remove, replaceFile } from '../bibles/files.js';
import { filesAt } from '../whenStale.js';

/** Writes `{path: value}` as JSON below a folder; no file is ever half there. */
export const writeFiles = (folder, files) => {
  for (const [name, value] of Object.entries(files)) {
    replaceFile(path.join(folder, name), JSON.stringify(value));
  }
};

/** Removes all below a folder but the paths to keep, which may be folders. */
export const removeStale = (folder, keep) => {
  for (const name of namesIn(folder).filter(entry => !keep.includes(entry))) {
    const below = keep
      .filter(kept => kept.startsWith(`${name}/`))
      .map(kept => kept.slice(name.length + 1));
    if (below.length > 0) {
      removeStale(path.join(folder, name), below);
    } else {
      remove(path.join(folder, name));
    }
  }
};

/** A short hash of the catalog's fields and of every other built file. */
export const versionOf = (folder, catalog) => {
  const hash = createHash('sha256').update(JSON.stringify(catalog));
  for (const file of filesAt(folder)) {
    const name = path.relative(folder, file);
    if (name !== 'catalog.json') {
      hash.update(name).update(fs.readFileSync(file));
    }
  }
  return hash.digest('hex').slice(0, 16);
};
