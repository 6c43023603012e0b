import { screen } from '@testing-library/react-native';
import { Svg, Text as SvgText } from 'react-native-svg';

import { ARABIC_PHONE } from '../../dev/screenTesting/fakeSystem';
import { renderComponent } from '../../dev/screenTesting/renderComponent';
import { DAY_MS, START_TIME } from '../../dev/testing/testApp';
import { MaterialChart } from './MaterialChart';
import { WeeklyChart } from './WeeklyChart';

const NO_COMPARISON = { currentKg: 0, previousKg: 0, changePercent: null };

function createWeeklyChart(weights) {
  const weeks = weights.map((totalKg, index) => ({
    weekStart: START_TIME + index * 7 * DAY_MS,
    totalKg,
  }));
  return <WeeklyChart weeks={weeks} comparison={NO_COMPARISON} />;
}

function createMaterialChart([plastic, paper, metal, glass]) {
  return <MaterialChart kgByWasteType={{ plastic, paper, metal, glass }} />;
}

/** Returns the strings and numbers among the props of every element inside the chart. */
function getDrawingValues() {
  return screen
    .UNSAFE_getAllByType(Svg)
    .flatMap((svg) => svg.findAll(() => true))
    .flatMap((node) => Object.values(node.props))
    .filter((value) => ['string', 'number'].includes(typeof value));
}

test.each([
  ['weekly', [], createWeeklyChart],
  ['weekly', [0, 0], createWeeklyChart],
  ['weekly', [5, 5], createWeeklyChart],
  ['material', [0, 0, 0, 0], createMaterialChart],
  ['material', [5, 5, 5, 5], createMaterialChart],
])('the %s chart of %j is drawn with finite numbers', async (name, weights, createChart) => {
  await renderComponent(createChart(weights));

  expect(getDrawingValues().filter((value) => /NaN|Infinity/.test(value))).toEqual([]);
});

test('the weekly axis starts at zero', async () => {
  await renderComponent(createWeeklyChart([100, 101]));

  expect(screen.UNSAFE_getAllByType(SvgText).map((node) => node.props.children)).toContain('0');
});

// On Android, react-native-svg draws text letter by letter, which disconnects Arabic words.
test.each([
  ['weekly', createWeeklyChart],
  ['material', createMaterialChart],
])('the %s chart has no Arabic letters inside its SVG', async (name, createChart) => {
  await renderComponent(createChart([1, 2, 3, 4]), { system: ARABIC_PHONE });

  expect(getDrawingValues().filter((value) => /\p{Script=Arabic}/u.test(value))).toEqual([]);
});
