import fs from 'node:fs';
import path from 'node:path';
import { replaceFile, sha256 } from './files.js';

const STALL_MS = 5000;

/** Gives up when nothing arrives for a while, however long the whole takes. */
const fetchBytes = async (url, stallMs) => {
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(new Error('the download stalled')),
    stallMs,
  );
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok) {
      throw new Error(`the download was answered with ${response.status}`);
    }
    const chunks = [];
    for await (const chunk of response.body) {
      chunks.push(chunk);
      timer.refresh();
    }
    return Buffer.concat(chunks);
  } catch (error) {
    const cause = error.cause?.code ?? error.cause?.message;
    throw cause ? new Error(`the download failed: ${cause}`) : error;
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
};

const checked = (edition, bytes) => {
  if (sha256(bytes) !== edition.sha256) {
    throw new Error(`${edition.file} does not have the pinned SHA-256`);
  }
  return bytes;
};

export const isInMirror = (edition, mirror) =>
  fs.existsSync(path.resolve(mirror, edition.file));

/** An edition's source file, checked; throws the reason if it cannot be had. */
export const obtainArchive = async (
  edition,
  { mirror, cacheDir, download, log, stallMs = STALL_MS },
) => {
  if (mirror) {
    if (!isInMirror(edition, mirror)) {
      throw new Error(`${edition.file} is not in ${path.resolve(mirror)}`);
    }
    return checked(
      edition,
      fs.readFileSync(path.resolve(mirror, edition.file)),
    );
  }
  const cacheFile = path.join(cacheDir, edition.file);
  const cached = fs.existsSync(cacheFile) && fs.readFileSync(cacheFile);
  if (cached && sha256(cached) === edition.sha256) {
    return cached;
  }
  if (!download) {
    throw new Error('it has not been downloaded');
  }
  const bytes = checked(edition, await fetchBytes(edition.url, stallMs));
  replaceFile(cacheFile, bytes);
  log(`Downloaded ${edition.name}`);
  return bytes;
};
