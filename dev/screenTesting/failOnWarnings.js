import { format } from 'node:util';

import { i18next } from '../../localization/translator';

// Importing this module fails each test that logs a warning or needs a missing translation.
const warnings = [];

for (const level of ['warn', 'error']) {
  jest.spyOn(console, level).mockImplementation((...values) => warnings.push(format(...values)));
}

i18next.options.saveMissing = true;
i18next.on('missingKey', (languages, namespace, key) => warnings.push(`Missing key: ${key}`));
i18next.options.missingInterpolationHandler = (text, [placeholder]) => {
  warnings.push(`No value for ${placeholder} in "${text}"`);
};

/** Returns and clears the warnings so far, for a test that expects some. */
export function takeWarnings() {
  return warnings.splice(0);
}

afterEach(() => {
  expect(takeWarnings()).toEqual([]);
});
