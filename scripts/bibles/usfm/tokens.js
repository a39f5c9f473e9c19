import { InputError } from '../command.js';

// A marker, the star that makes it a closing one, and the text up to the next.
const TOKEN = /\\\+?([a-z][a-z\d-]*)?(?:(\*)|\s?)([^\\]*)/g;

// Decoding leaves these where the bytes were in another encoding.
const NOT_UTF8 = /[\ufffd\0]/;

export const faultAt = ({ file, line }, message) =>
  new InputError(`${file}, line ${line}: ${message}`);

const breaksIn = text => text.split('\n').length - 1;

/** A file as `{name, closes, text, file, line}` tokens, the first being `\id`. */
export const tokensOf = ({ name: file, bytes }) => {
  const source = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  const placeOf = index => ({
    file,
    line: 1 + breaksIn(source.slice(0, index)),
  });
  if (NOT_UTF8.test(source)) {
    throw faultAt(placeOf(source.search(NOT_UTF8)), 'save the file as UTF-8');
  }
  if (!/^\s*\\id\s/.test(source)) {
    throw faultAt(placeOf(0), 'a USFM file starts with \\id and a book code');
  }
  let { line } = placeOf(source.indexOf('\\'));
  return Array.from(source.matchAll(TOKEN), ([all, name = '', star, text]) => {
    const token = { name, closes: Boolean(star), text, file, line };
    line += breaksIn(all);
    return token;
  });
};
