import fs from 'node:fs';
import path from 'node:path';
import { parseSync, traverse } from '@babel/core';
import { filesAt } from '../../whenStale.js';
import { splitPlural } from '../plurals.js';
import { stringsOf } from './strings.js';

const literalsOf = node => {
  if (node?.type === 'ConditionalExpression') {
    return [node.consequent, node.alternate].flatMap(literalsOf);
  }
  return node?.type === 'StringLiteral' ? [node.value] : [];
};

/** The literal keys that a source file passes to `t`, with their lines. */
const keysUsedIn = file => {
  const used = [];
  const tree = parseSync(fs.readFileSync(file, 'utf8'), {
    filename: file,
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
  });
  traverse(tree, {
    CallExpression({ node }) {
      if ((node.callee.property ?? node.callee).name === 't') {
        const { line } = node.loc.start;
        used.push(...literalsOf(node.arguments[0]).map(key => ({ key, line })));
      }
    },
  });
  return used;
};

/** The keys that the code below a folder asks for and English lacks. */
export const usedKeyFaults = (folder, english) => {
  const known = [...stringsOf(english).keys()].map(
    key => splitPlural(key).stem,
  );
  const exists = key =>
    known.some(stem => stem === key || stem.startsWith(`${key}.`));
  return filesAt(folder)
    .filter(file => /\.jsx?$/.test(file))
    .flatMap(file =>
      keysUsedIn(file)
        .filter(({ key }) => !exists(key))
        .map(({ key, line }) => ({
          kind: 'missing',
          key,
          cause: `is missing, and used at ${path.relative(
            path.dirname(folder),
            file,
          )}:${line}`,
        })),
    );
};
