import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { readJson, remove, writeFile } from '../../../scripts/bibles/files.js';
import { foldersOf } from '../../../scripts/bibles/folders.js';

export const DECLARED = readJson(foldersOf().editionsFile);

const roots = [];
afterAll(() => roots.forEach(remove));

/** Build options that touch only a new folder, and know only these editions. */
export const scratch = (editions = DECLARED) => {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'bibles-'));
  roots.push(root);
  const at = (...names) => path.join(root, ...names);
  const lines = [];
  writeFile(at('editions.json'), JSON.stringify(editions));
  const options = {
    outDir: at('out'),
    cacheDir: at('cache'),
    importDir: at('imports'),
    editionsFile: at('editions.json'),
    mirror: '',
    download: false,
    log: line => lines.push(line),
  };
  return { at, lines, options };
};
