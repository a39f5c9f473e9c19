import { Refusal } from './refusal.js';

const MAX_DEPTH = 16;

// Parsing megabytes of brackets would stall every other request.
const isTooDeep = text => {
  let depth = 0;
  let inString = false;
  for (let index = 0; index < text.length && depth <= MAX_DEPTH; index++) {
    const character = text[index];
    if (character === '\\') {
      index++;
    } else if (character === '"') {
      inString = !inString;
    } else if (!inString && (character === '[' || character === '{')) {
      depth++;
    } else if (!inString && (character === ']' || character === '}')) {
      depth--;
    }
  }
  return depth > MAX_DEPTH;
};

/** Makes JSON the only kind of body. An empty one counts as none. */
export const acceptJson = app => {
  // Dropping `__proto__` keys, not refusing them, lets the rest of a batch through.
  const parse = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      if (text === '') {
        done(null, undefined);
      } else if (isTooDeep(text)) {
        done(new Refusal('bad_request'));
      } else {
        parse(request, text, done);
      }
    },
  );
};
