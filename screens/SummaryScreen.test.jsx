import { fireEvent, screen } from '@testing-library/react-native';

import {
  awardCollection,
  getControl,
  openNewestCollection,
  openSummary,
  pressButton,
  queryCamera,
} from '../dev/screenTesting/actions';
import { renderApp, runAndFlush, waitForDuration } from '../dev/screenTesting/renderApp';
import { SECOND_MS } from '../dev/testing/testApp';

describe('content', () => {
  test('shows the points, the new balance and the lines', async () => {
    const { server } = await renderApp();
    await openSummary(server.addRecycler({ pointsBalance: 1200 }));

    expect(screen.getByLabelText('Points to award: 19. New balance 1,219')).toBeOnTheScreen();
    expect(screen.getByText('2.5 kg • Grade B')).toBeOnTheScreen();
  });

  test.each([
    ['50.01', 'Over 50 kg – check the weight'],
    ['0.01', 'Worth 0 points – check the weight'],
  ])('marks a line of %s kg for review', async (weightText, warning) => {
    const { recycler } = await renderApp();
    await openSummary(recycler, { weightText });

    expect(screen.getByText(warning)).toBeOnTheScreen();
  });

  test('Edit returns to the entered weight', async () => {
    const { recycler } = await renderApp();
    await openSummary(recycler);
    await pressButton('Edit');

    expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('2.5');
  });

  test('the total counts up from 0', async () => {
    const { recycler } = await renderApp();
    await openSummary(recycler);

    expect(screen.getByText('0')).toBeOnTheScreen();
  });

  test('the total is final at once under reduced motion', async () => {
    const { recycler } = await renderApp({ system: { isMotionReduced: true } });
    await openSummary(recycler);

    expect(screen.getByText('19')).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('shows the accuracy of an approximate fix', async () => {
    const { controls, recycler } = await renderApp();
    controls.setLocation({ position: { lat: 30, lng: 31, accuracyM: 2000 } });
    await openSummary(recycler);

    expect(screen.getByText('± 2,000 m')).toBeOnTheScreen();
  });

  test('a fix that never settles ends as "No location" at 5 s', async () => {
    const { controls, recycler } = await renderApp();
    controls.setLocation({ position: 'hang' });
    await openSummary(recycler);
    await waitForDuration(5 * SECOND_MS - 1);
    expect(screen.getByText('Finding location…')).toBeOnTheScreen();

    await waitForDuration(1);
    expect(screen.getByText('No location')).toBeOnTheScreen();
  });

  test('a denied permission saves the collection with no location', async () => {
    const { controls, recycler } = await renderApp();
    controls.setLocation({ permission: false });
    await awardCollection(recycler);
    await openNewestCollection();

    expect(screen.getByText('No location')).toBeOnTheScreen();
  });
});

describe('Confirm and award', () => {
  test('credits the recycler and returns to the camera', async () => {
    const { server, recycler } = await renderApp();
    await awardCollection(recycler);

    expect(server.getRecycler(recycler.id).pointsBalance).toBe(19);
    expect(queryCamera()).toBeOnTheScreen();
  });

  test('five fast taps save one collection, with one success haptic', async () => {
    const { server, controls, recycler } = await renderApp();
    await openSummary(recycler);
    const confirmButton = getControl('Confirm and award');
    await runAndFlush(() => {
      for (let tapCount = 0; tapCount < 5; tapCount += 1) fireEvent.press(confirmButton);
    });

    expect(server.getRequests('POST /collections')).toHaveLength(1);
    expect(controls.calls.haptics).toEqual(['scan', 'success']);
  });

  test('a failed SQLite write shows an error and no success', async () => {
    const { controls, database, recycler } = await renderApp();
    database.failNextWrite(/queue/);
    await awardCollection(recycler);

    expect(screen.getByText(/storage couldn’t be used/)).toBeOnTheScreen();
    expect(
      screen.queryByText(/points (saved|awarded)/, { includeHiddenElements: true }),
    ).toBeNull();
    expect(controls.calls.haptics).toEqual(['scan', 'error']);
  });

  test('the draft survives a failed SQLite write and can be confirmed again', async () => {
    const { database, recycler } = await renderApp();
    database.failNextWrite(/queue/);
    await awardCollection(recycler);
    await pressButton('Confirm and award');

    expect(screen.getByText('19 points awarded')).toBeOnTheScreen();
  });
});
