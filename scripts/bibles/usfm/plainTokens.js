import { kindOf } from './markers.js';
import { faultAt } from './tokens.js';

const closes = (token, opener) =>
  opener.name === 'esb'
    ? token.name === 'esbe'
    : token.closes && token.name === opener.name;

/** Where the note or word at `start` is closed, which must be within its verse. */
const endOf = (tokens, start) => {
  const opener = tokens[start];
  for (let index = start + 1; index < tokens.length; index += 1) {
    if (closes(tokens[index], opener)) {
      return index;
    }
    if (['v', 'c', opener.name].includes(tokens[index].name)) {
      break;
    }
  }
  throw faultAt(opener, `\\${opener.name} is never closed`);
};

const withoutAttributes = (token, kind, next) => {
  if (next?.closes) {
    return token.text.split('|')[0];
  }
  // Older files end a milestone with its line and not with a marker.
  return kind === 'milestone' ? token.text.replace(/\|.*/, '') : token.text;
};

/** A book's tokens, each with its `kind`, less the notes and attributes. */
export const plainTokens = tokens => {
  const plain = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const opener = tokens[index];
    const { name } = opener;
    const kind = opener.closes && !name ? 'character' : kindOf(name);
    if (!kind) {
      throw faultAt(opener, `\\${name} is not a USFM marker for this place`);
    }
    if (opener.closes && kind === 'note') {
      throw faultAt(opener, `\\${name}* closes nothing`);
    }
    if (!opener.closes && ['note', 'word'].includes(kind)) {
      const end = endOf(tokens, index);
      index = kind === 'note' ? end : index;
    }
    const text = withoutAttributes(tokens[index], kind, tokens[index + 1]);
    plain.push({ ...opener, kind, text });
  }
  return plain;
};
