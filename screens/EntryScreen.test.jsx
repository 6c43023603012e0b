import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import {
  enterText,
  fillLine,
  getControl,
  goBackWithSystem,
  openEntry,
  pressButton,
  queryButton,
  queryCamera,
  queryHeading,
  selectRadio,
} from '../dev/screenTesting/actions';
import { updateSystem } from '../dev/screenTesting/fakeSystem';
import { getAnnouncements, renderApp, runAndFlush } from '../dev/screenTesting/renderApp';

const DISCARD_TITLE = 'Discard this collection?';

let app;

const getWeightField = () => screen.getByLabelText('Weight in kg');

beforeEach(async () => {
  app = await renderApp();
  await openEntry(app.recycler);
});

describe('a new line', () => {
  test('focuses the weight with a decimal keypad', () => {
    expect(getWeightField().props).toMatchObject({ autoFocus: true, inputMode: 'decimal' });
  });

  test('has no default grade', async () => {
    await enterText('Weight in kg', '2.5');

    expect(screen.getByText('Choose a grade')).toBeOnTheScreen();
    expect(getControl('Record')).toBeDisabled();
  });

  test('preselects the material of the previous collection', async () => {
    await selectRadio('Metal');
    await fillLine();
    await pressButton('Record');
    await pressButton('Confirm and award');
    await openEntry(app.server.addRecycler());

    expect(getControl('Metal', 'radio')).toBeChecked();
  });
});

describe('weight', () => {
  test.each([
    ['2.5', '1 line • 2.5 kg', '19 pts'],
    ['65,5', '1 line • 65.5 kg', '491 pts'],
    ['٢٫٥', '1 line • 2.5 kg', '19 pts'],
  ])('%s at grade B totals "%s" and %s', async (weightText, total, points) => {
    await fillLine({ weightText });

    expect(screen.getByText(total)).toBeOnTheScreen();
    expect(screen.getAllByText(points)).toHaveLength(2);
  });

  test.each([
    ['0', 'Enter at least 0.01 kg'],
    ['600', 'Enter at most 500 kg'],
    ['1,000', 'Use at most 2 decimals, like 2.55'],
    ['1e2', 'Use digits only, like 2.5'],
    ['1.2.3', 'Use only one decimal point'],
  ])('%s shows "%s" and disables Record', async (weightText, message) => {
    await fillLine({ weightText });

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getControl('Record')).toBeDisabled();
  });

  test('an error is announced', async () => {
    await enterText('Weight in kg', '600');

    expect(getAnnouncements()).toContain('Enter at most 500 kg');
  });

  test('a rate change updates the points', async () => {
    await fillLine();
    await runAndFlush(() => app.server.addRate({ wasteType: 'plastic', pointsPerKg: 20 }));

    expect(screen.getAllByText('38 pts')).toHaveLength(2);
  });
});

describe('lines', () => {
  test('the total is the sum of the lines', async () => {
    await fillLine();
    await pressButton('Add material');
    await selectRadio('Metal');
    await fillLine({ weightText: '4.1', grade: 'A' });

    expect(screen.getByText('81 pts')).toBeOnTheScreen();
  });

  test('a collapsed line reopens for editing', async () => {
    await fillLine();
    await pressButton('Add material');
    await pressButton('Edit Plastic, 2.5 kg • Grade B');

    expect(getWeightField()).toHaveDisplayValue('2.5');
  });

  test('Record is disabled without a line', async () => {
    await fillLine();
    await pressButton('Remove Plastic');

    expect(getControl('Record')).toBeDisabled();
  });

  test('a ninth line cannot be added', async () => {
    for (let lineCount = 1; lineCount < 8; lineCount += 1) await pressButton('Add material');

    expect(queryButton('Add material')).toBeNull();
    expect(screen.getByText(/at most 8 lines/)).toBeOnTheScreen();
  });

  test('a total over 1,000 kg disables Record', async () => {
    await fillLine({ weightText: '500' });
    for (const weightText of ['500', '0.01']) {
      await pressButton('Add material');
      await fillLine({ weightText });
    }

    expect(screen.getByText('Over 1,000 kg in total')).toBeOnTheScreen();
    expect(getControl('Record')).toBeDisabled();
  });
});

describe('with the keypad open', () => {
  beforeEach(() => runAndFlush(() => updateSystem({ isKeyboardVisible: true })));

  test('the header collapses to the recycler’s name', () => {
    expect(queryHeading('Mona Adel')).toBeOnTheScreen();
    expect(queryHeading('New collection')).toBeNull();
  });

  test.each(['Hide keypad', 'Record'])('%s dismisses it', async (buttonName) => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await fillLine();
    await pressButton(buttonName);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ['the Back button', () => pressButton('Back')],
  ['system back', goBackWithSystem],
])('leaving by %s', (description, goBack) => {
  test('discards an empty draft without a question', async () => {
    await goBack();

    expect(queryCamera()).toBeOnTheScreen();
    expect(queryHeading('Continue your collection?')).toBeNull();
  });

  test('asks before discarding a weight', async () => {
    await fillLine();
    await goBack();

    expect(queryHeading(DISCARD_TITLE)).toBeOnTheScreen();
  });

  test('from Summary returns to the entry without a question', async () => {
    await fillLine();
    await pressButton('Record');
    await goBack();

    expect(getWeightField()).toHaveDisplayValue('2.5');
    expect(queryHeading(DISCARD_TITLE)).toBeNull();
  });
});

describe('the discard question', () => {
  beforeEach(async () => {
    await fillLine();
    await pressButton('Back');
  });

  test('Discard returns to the camera and leaves no draft', async () => {
    await pressButton('Discard');

    expect(queryCamera()).toBeOnTheScreen();
    expect(queryHeading('Continue your collection?')).toBeNull();
  });

  test.each([
    ['Keep editing', () => pressButton('Keep editing')],
    ['system back', goBackWithSystem],
  ])('%s keeps the weight', async (description, closeSheet) => {
    await closeSheet();

    expect(queryHeading(DISCARD_TITLE)).toBeNull();
    expect(getWeightField()).toHaveDisplayValue('2.5');
  });
});
