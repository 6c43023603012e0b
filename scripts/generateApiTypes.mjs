// Writes server/openapi.json and types/api.d.ts from the server's routes.
// With --check it writes nothing, and fails if either file is out of date.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const rootDirectory = join(import.meta.dirname, '..');
const serverDirectory = join(rootDirectory, 'server');

const openApiDocument = execFileSync(
  join(serverDirectory, '.venv/bin/python'),
  ['-m', 'weighpoint.openapi'],
  { cwd: serverDirectory, encoding: 'utf8' },
);
const contentsByPath = {
  'server/openapi.json': openApiDocument,
  'types/api.d.ts': COMMENT_HEADER + astToString(await openapiTS(JSON.parse(openApiDocument))),
};

for (const [relativePath, contents] of Object.entries(contentsByPath)) {
  const path = join(rootDirectory, relativePath);
  if (!options.check) {
    writeFileSync(path, contents);
  } else if (readFileSync(path, 'utf8') !== contents) {
    console.error(`${relativePath} does not match the server's routes. Run: npm run api:types`);
    process.exitCode = 1;
  }
}
