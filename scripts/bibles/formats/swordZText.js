import { inflateSync } from 'node:zlib';
import { unzipSync } from 'fflate';
import { BOOKS } from '../../../rules/books.js';
import { span } from '../../../rules/scripture.js';
import { kjvLengths } from '../numbering/lengths.js';

const FIRST_GOSPEL = BOOKS.indexOf('MAT');
const TESTAMENTS = {
  ot: BOOKS.slice(0, FIRST_GOSPEL),
  nt: BOOKS.slice(FIRST_GOSPEL),
};

const recordsOf = (buffer, size) =>
  span(0, buffer.length / size - 1).map(index => buffer.subarray(index * size));

/** `.bzs` locates the zlib blocks in `.bzz`, and `.bzv` each entry in a block. */
const entriesOf = (files, testament) => {
  const file = extension =>
    Buffer.from(
      Object.entries(files).find(([name]) =>
        name.endsWith(`/${testament}.${extension}`),
      )[1],
    );
  const packed = file('bzz');
  const blocks = recordsOf(file('bzs'), 12).map(record => {
    const start = record.readUInt32LE(0);
    return inflateSync(packed.subarray(start, start + record.readUInt32LE(4)));
  });
  return recordsOf(file('bzv'), 10).map(record => {
    const start = record.readUInt32LE(4);
    const end = start + record.readUInt16LE(8);
    return blocks[record.readUInt32LE(0)].toString('utf8', start, end);
  });
};

/**
 * A CrossWire zText module. Its entries follow the KJV's verses, with one more
 * before the module, the testament, each book and each chapter.
 */
export const readSwordZText = ({ archive }) => {
  const files = unzipSync(archive);
  const books = {};
  for (const [testament, bookIds] of Object.entries(TESTAMENTS)) {
    const entries = entriesOf(files, testament);
    let next = 2;
    for (const book of bookIds) {
      next += 1;
      books[book] = kjvLengths(book).flatMap((length, index) => {
        const texts = entries.slice(next + 1, next + 1 + length);
        next += 1 + length;
        return texts.map((text, verseIndex) => ({
          chapter: index + 1,
          verse: verseIndex + 1,
          text,
        }));
      });
    }
  }
  return books;
};
