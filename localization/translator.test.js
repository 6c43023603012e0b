import { getStringLiterals, visitUiSource } from '../dev/screenTesting/sourceCode';
import { GRADES, WASTE_TYPES } from '../domain/limits';
import { DATE_PRESETS } from '../domain/periods';
import { STATUS_STYLES } from '../styles/tokens';
import { i18next, LANGUAGES, resolveLanguage } from './translator';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLURAL_FORMS = { en: ['one', 'other'], ar: ['zero', 'one', 'two', 'few', 'many', 'other'] };
// "One point" and "two points" are single words in Arabic, so these forms may omit the count.
const FORM_WITHOUT_COUNT = /_(zero|one|two)$/;

function flattenEntries(resources, prefix = '') {
  return Object.entries(resources).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );
}

function getTexts(language) {
  return new Map(flattenEntries(i18next.getResourceBundle(language, 'translation')));
}

function getPlaceholders(key, text) {
  const placeholders = [...new Set(text.match(/{{.+?}}/g))].sort();
  return placeholders.filter((name) => !(FORM_WITHOUT_COUNT.test(key) && name.includes('count')));
}

const englishTexts = getTexts('en');
const baseKeys = new Set([...englishTexts.keys()].map((key) => key.replace(PLURAL_SUFFIX, '')));

describe.each(LANGUAGES)('the language %s', (language) => {
  const texts = getTexts(language);

  test('has every key, in each of its plural forms, and no other', () => {
    const expectedKeys = [...baseKeys].flatMap((key) =>
      englishTexts.has(key) ? [key] : PLURAL_FORMS[language].map((form) => `${key}_${form}`),
    );

    expect([...texts.keys()].sort()).toEqual(expectedKeys.sort());
  });

  test('has the placeholders of the English text', () => {
    for (const [key, text] of texts) {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));

      expect([key, getPlaceholders(key, text)]).toEqual([key, getPlaceholders(key, englishText)]);
    }
  });

  test('has no empty text', () => {
    expect([...texts].filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

describe('keys in the source', () => {
  const findMissingKeys = (keys) => keys.filter((key) => !baseKeys.has(key));

  test('every literal key exists', () => {
    const sectionNames = Object.keys(i18next.getResourceBundle('en', 'translation'));
    const keyPattern = new RegExp(`^(${sectionNames.join('|')})(\\.\\w+)+$`);
    const keys = [];
    visitUiSource({
      CallExpression({ node }) {
        if (node.callee.name === 't') keys.push(...getStringLiterals(node.arguments[0]));
      },
      StringLiteral({ node }) {
        if (keyPattern.test(node.value)) keys.push(node.value);
      },
    });

    expect(keys).toContain('summary.confirm');
    expect(findMissingKeys(keys)).toEqual([]);
  });

  test('every key built from a domain constant exists', () => {
    const statuses = Object.keys(STATUS_STYLES);
    const keys = [
      ...WASTE_TYPES.flatMap((type) => [
        `wasteTypes.${type}.name`,
        `wasteTypes.${type}.description`,
      ]),
      ...GRADES.map((grade) => `grades.${grade}`),
      ...DATE_PRESETS.map((preset) => `periods.${preset}`),
      ...LANGUAGES.map((language) => `profile.choices.${language}`),
      ...['statuses', 'award', 'receipt.statuses'].flatMap((section) =>
        statuses.map((status) => `${section}.${status}`),
      ),
    ];

    expect(findMissingKeys(keys)).toEqual([]);
  });
});

// jest.setup.js removes Intl.PluralRules, which Hermes lacks.
test.each([
  [1, 'نقطة واحدة'],
  [2, 'نقطتان'],
  [3, '3 نقاط'],
  [1019, '1,019 نقطة'],
])('%d points is "%s" in Arabic', (count, expectedText) => {
  expect(i18next.t('units.points', { count, lng: 'ar' })).toBe(expectedText);
});

test.each([
  ['system', ['ar', 'en'], 'ar'],
  ['system', ['fr', 'ar'], 'ar'],
  ['system', ['fr'], 'en'],
  ['en', ['ar'], 'en'],
])('the preference %s on a phone with %j resolves to %s', (preference, codes, expectedLanguage) => {
  const locales = codes.map((languageCode) => ({ languageCode }));

  expect(resolveLanguage(preference, locales)).toBe(expectedLanguage);
});
