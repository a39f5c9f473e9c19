import fs from 'node:fs';
import path from 'node:path';
import { unzipSync } from 'fflate';
import { filesAt } from '../../whenStale.js';
import { InputError } from '../command.js';

// macOS adds a hidden "._" twin of each file to zips and shared drives.
const isUsfm = name =>
  /\.(usfm|sfm|ptx)$/i.test(name) && !path.basename(name).startsWith('.');

const zippedFiles = zip => {
  try {
    const files = unzipSync(fs.readFileSync(zip), {
      filter: ({ name }) => isUsfm(name),
    });
    return Object.entries(files).map(([name, bytes]) => ({ name, bytes }));
  } catch (error) {
    throw new InputError(`${zip} cannot be read as a zip: ${error.message}`);
  }
};

/** The `{name, bytes}` of the USFM files in a folder or a zip, or of one file. */
export const sourceFiles = source => {
  if (!fs.existsSync(source)) {
    throw new InputError(`${source} does not exist.`);
  }
  const files = /\.zip$/i.test(source)
    ? zippedFiles(source)
    : filesAt(source)
        .filter(name => name === source || isUsfm(name))
        .map(name => ({ name, bytes: fs.readFileSync(name) }));
  if (files.length === 0) {
    throw new InputError(`${source} holds no .usfm, .sfm or .ptx file.`);
  }
  return files;
};
