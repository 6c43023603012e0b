import { captureScreen } from '../dev/screenTesting/captureScreen';
import { getLowestContrast } from '../dev/screenTesting/contrast';
import { ARABIC_PHONE, updateSystem } from '../dev/screenTesting/fakeSystem';
import { renderApp, runAndFlush } from '../dev/screenTesting/renderApp';
import { SCREEN_STATES } from '../dev/screenTesting/screenStates';
import { IconSet } from '../styles/icons';

// WCAG 2.2, criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;

// Test data, codes, and names that are the same in every language.
const UNTRANSLATED_TEXT =
  /Weighpoint|English|Amina Hassan|Mona Adel|Maadi|Blurred|Wet|\b[A-Z\d]+\b/g;

test('the contrast formula gives WCAG’s reference ratios', () => {
  expect(getLowestContrast('black', [['white']])).toBeCloseTo(21);
  expect(getLowestContrast('#767676', [['white']])).toBeCloseTo(4.54);
});

// The states are rendered in Arabic, which also shows any text that bypasses translation.
describe.each(Object.entries(SCREEN_STATES))('%s', (name, { options, open }) => {
  const captures = {};

  beforeAll(async () => {
    const app = await renderApp({ ...options, system: ARABIC_PHONE });
    await open?.(app);
    captures.light = captureScreen();
    await runAndFlush(() => updateSystem({ colorScheme: 'dark' }));
    captures.dark = captureScreen();
  });

  test.each(['light', 'dark'])('text and icons have enough contrast in the %s scheme', (scheme) => {
    const failures = captures[scheme].texts.flatMap(({ text, style, layers }) => {
      const contrast = getLowestContrast(style.color, layers);
      const isIcon = style.fontFamily === IconSet.getFontFamily();
      const minContrast = isIcon ? MIN_ICON_CONTRAST : MIN_TEXT_CONTRAST;
      return contrast < minContrast ? [`"${text}" in ${style.color}: ${contrast.toFixed(2)}`] : [];
    });

    expect(failures).toEqual([]);
  });

  test('every control has a role and a name', () => {
    const { controls } = captures.light;

    expect(controls).not.toEqual([]);
    expect(controls.filter((control) => !control.role || !control.name)).toEqual([]);
  });

  test('every radio button and switch reports its state', () => {
    const toggles = captures.light.controls.filter(({ role }) =>
      ['radio', 'switch'].includes(role),
    );

    expect(toggles.filter(({ isChecked }) => isChecked === undefined)).toEqual([]);
  });

  test('no text grows past 200%', () => {
    expect(captures.light.texts.filter(({ maxFontScale }) => maxFontScale > 2)).toEqual([]);
  });

  test('no English text or label remains', () => {
    const { texts, controls } = captures.light;
    const strings = [...texts.map(({ text }) => text), ...controls.map((control) => control.name)];

    expect(strings.filter((text) => /[a-z]/.test(text.replace(UNTRANSLATED_TEXT, '')))).toEqual([]);
  });
});
