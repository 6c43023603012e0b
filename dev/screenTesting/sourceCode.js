import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseSync, traverse } from '@babel/core';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const UI_DIRECTORIES = ['app', 'components', 'hooks', 'localization', 'screens', 'styles', 'utils'];
const PARSER_OPTIONS = { configFile: false, parserOpts: { plugins: ['jsx'] } };

/** Applies the Babel `visitor` to every source file of the user interface. */
export function visitUiSource(visitor) {
  for (const directory of UI_DIRECTORIES.map((name) => path.join(ROOT_DIRECTORY, name))) {
    for (const fileName of readdirSync(directory, { recursive: true })) {
      if (!/(?<!\.test)\.jsx?$/.test(fileName)) continue;
      const source = readFileSync(path.join(directory, fileName), 'utf8');
      traverse(parseSync(source, PARSER_OPTIONS), visitor);
    }
  }
}

/** Returns the string literals that the expression `node` can evaluate to, or that it holds. */
export function getStringLiterals(node) {
  switch (node?.type) {
    case 'StringLiteral':
      return [node.value];
    case 'JSXExpressionContainer':
      return getStringLiterals(node.expression);
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(getStringLiterals);
    case 'ArrayExpression':
      return node.elements.flatMap(getStringLiterals);
    case 'ObjectExpression':
      return node.properties.flatMap((property) => getStringLiterals(property.value));
    default:
      return [];
  }
}
