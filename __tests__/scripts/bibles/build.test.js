import fs from 'node:fs';
import http from 'node:http';
import { strToU8, zipSync } from 'fflate';
import { BOOKS } from '../../../rules/books.js';
import { span } from '../../../rules/scripture.js';
import { remove, sha256, writeFile } from '../../../scripts/bibles/files.js';
import {
  buildBibles,
  listEditions,
  openEdition,
} from '../../../scripts/bibles/index.js';
import { kjvLengths } from '../../../scripts/bibles/numbering/lengths.js';
import { scratch } from './scratch.js';

const chapterFiles = BOOKS.flatMap((book, bookIndex) =>
  kjvLengths(book).map((length, index) => [
    `tst.${bookIndex + 1}.${index + 1}.txt`,
    strToU8(
      span(1, length)
        .map(verse => `${verse} ${book}  ${verse}\n second line\n`)
        .join(''),
    ),
  ]),
);
const zip = Buffer.from(zipSync(Object.fromEntries(chapterFiles)));

const ANSWERS = {
  '/good': response => response.end(zip),
  '/tampered': response => response.end(zip.subarray(1)),
  '/missing': response => response.writeHead(404).end(),
  '/silent': () => {},
  '/stalled': response => response.write(zip.subarray(0, 10)),
  '/cut': response => response.destroy(),
};

let requests;
const server = http.createServer((request, response) => {
  requests += 1;
  ANSWERS[request.url](response);
});
beforeAll(() => new Promise(done => server.listen(0, '127.0.0.1', done)));
beforeEach(() => {
  requests = 0;
});
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

const editionAt = (route, id = 'TST') => ({
  id,
  language: 'de',
  name: 'Test',
  file: `${id}.zip`,
  format: 'chapter-text',
  url: `http://127.0.0.1:${server.address().port}${route}`,
  sha256: sha256(zip),
  numberedEntries: 31102,
  chaptersNumberedUnlikeKjv: 0,
  rights: 'None',
});

const installed = options =>
  listEditions(options)
    .filter(edition => edition.installed)
    .map(edition => edition.id);

const downloaded = async () => {
  const place = scratch([editionAt('/good')]);
  await buildBibles({ ...place.options, download: true });
  place.lines.length = 0;
  return place;
};

test('downloads once, then builds from the cache only what is stale', async () => {
  const { at, lines, options } = await downloaded();
  expect(openEdition('TST', options).verse('REV.22.21')).toEqual({
    text: 'REV 21\nsecond line',
    chapter: 22,
    verse: 21,
  });

  await buildBibles({ ...options, download: true });
  expect(lines).toEqual([]);

  remove(at('out', 'TST', 'JON.json'));
  await buildBibles(options);
  expect(listEditions(options)[0].books).toEqual(BOOKS);
  expect(requests).toBe(1);
});

test.each([
  ['/tampered', 'SHA-256'],
  ['/missing', '404'],
  ['/silent', 'stalled'],
  ['/stalled', 'stalled'],
  ['/cut', 'failed'],
])('a download from %s fails in one line', async (route, reason) => {
  const { at, lines, options } = scratch([editionAt(route)]);
  const stallMs = reason === 'stalled' ? 100 : undefined;
  await buildBibles({ ...options, download: true, stallMs });
  expect(lines).toEqual([expect.stringContaining(reason)]);
  expect(installed(options)).toEqual([]);
  expect(fs.existsSync(at('cache', 'TST.zip'))).toBe(false);
});

test('the build goes on after a failed download', async () => {
  const { options } = scratch([
    editionAt('/missing', 'BAD'),
    editionAt('/good'),
  ]);
  await buildBibles({ ...options, download: true });
  expect(installed(options)).toEqual(['TST']);
});

test('a damaged cache file is downloaded again', async () => {
  const { at, options } = scratch([editionAt('/good')]);
  writeFile(at('cache', 'TST.zip'), 'damaged');
  await buildBibles({ ...options, download: true });
  expect(installed(options)).toEqual(['TST']);
});

test('a mirror is the only source, and an empty one uninstalls', async () => {
  const { at, options } = await downloaded();
  const mirrored = { ...options, download: true, mirror: at('mirror') };
  await buildBibles(mirrored);
  expect(installed(options)).toEqual([]);

  writeFile(at('mirror', 'TST.zip'), zip);
  await buildBibles(mirrored);
  expect(installed(options)).toEqual(['TST']);
  expect(requests).toBe(1);
});

test('without a mirror or a download, what is built stays', async () => {
  const { at, options } = await downloaded();
  remove(at('cache'));
  await buildBibles(options);
  expect(installed(options)).toEqual(['TST']);
  expect(requests).toBe(1);
});

test('a source that disagrees with its record fails the build', async () => {
  const { options } = scratch([{ ...editionAt('/good'), numberedEntries: 5 }]);
  await expect(buildBibles({ ...options, download: true })).rejects.toThrow(
    'TST: numberedEntries is 31102, not 5',
  );
});

test('a bare clone has the English Bibles, and names the licensed ones', async () => {
  const { options } = scratch();
  await buildBibles(options);
  expect(installed(options)).toEqual(['KJV', 'WEB']);
  expect(listEditions(options).filter(({ licensed }) => licensed)).toEqual(
    ['ESV', 'NIV', 'NLT'].map(id =>
      expect.objectContaining({ id, installed: false, books: [] }),
    ),
  );
  expect(openEdition('ESV', options).verse('GEN.1.1')).toBeNull();
});
