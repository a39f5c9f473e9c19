import { BOOKS, parseRef } from '../../rules/books.js';
import { InputError } from './command.js';
import { buildBibles, listEditions, openEdition } from './index.js';
import { kjvLengths } from './numbering/lengths.js';

const USAGE = 'Usage: npm run -s verse -- <edition or all> JON.1.17';

const checkedRef = typed => {
  if (!/^\w+\.\d+\.\d+$/.test(typed)) {
    throw new InputError(`"${typed}" is not a reference.\n${USAGE}`);
  }
  const { book, chapter, verse } = parseRef(typed.toUpperCase());
  if (!BOOKS.includes(book)) {
    throw new InputError(`${book} is not a book. Books: ${BOOKS.join(' ')}`);
  }
  const lengths = kjvLengths(book);
  if (!lengths[chapter - 1]) {
    throw new InputError(`${book} has chapters 1 to ${lengths.length}.`);
  }
  if (verse < 1 || verse > lengths[chapter - 1]) {
    throw new InputError(
      `${book} ${chapter} has verses 1 to ${
        lengths[chapter - 1]
      } in KJV numbering.`,
    );
  }
  return `${book}.${chapter}.${verse}`;
};

const lineOf = ({ id, installed }, ref, options) => {
  const found = openEdition(id, options).verse(ref);
  if (!found) {
    return `${id} (${installed ? 'not in this edition' : 'not installed'})`;
  }
  const verses = [found.verse, found.lastVerse].filter(Boolean).join('-');
  return `${id} ${found.chapter}:${verses} ${found.text.replace(/\n/g, ' ')}`;
};

const textOf = ({ id, installed, licensed }, ref, options, buildLog) => {
  if (!installed) {
    throw new InputError(
      licensed
        ? `${id} is not included. A licence holder adds it with: npm run bible:import -- ${id} <USFM folder or zip>`
        : buildLog.at(-1),
    );
  }
  return (
    openEdition(id, options).verse(ref)?.text ?? `(${id} does not have ${ref})`
  );
};

/** What `npm run verse` prints for its arguments, building what it needs first. */
export const lookUp = async (args, options) => {
  if (args.length !== 2) {
    throw new InputError(USAGE);
  }
  const wanted = args[0].toUpperCase();
  const ids = listEditions(options).map(({ id }) => id);
  if (wanted !== 'ALL' && !ids.includes(wanted)) {
    throw new InputError(
      `${wanted} is not an edition. Editions: ${ids.join(' ')}, or all`,
    );
  }
  const ref = checkedRef(args[1]);

  const buildLog = [];
  await buildBibles({
    ...options,
    only: wanted === 'ALL' ? ids : [wanted],
    log: line => buildLog.push(line),
  });
  const editions = listEditions(options);
  return wanted === 'ALL'
    ? editions
        .filter(({ installed, licensed }) => installed || !licensed)
        .map(edition => lineOf(edition, ref, options))
        .join('\n')
    : textOf(editions[ids.indexOf(wanted)], ref, options, buildLog);
};
