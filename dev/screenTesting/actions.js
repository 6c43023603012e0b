import { fireEvent, screen, within } from '@testing-library/react-native';
import { t } from 'i18next';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';

import { formatRecyclerCode } from '../../domain/recyclerCode';
import { CAMERA_TEST_ID } from './fakeCamera';
import { flushUpdates, runAndFlush } from './renderApp';

// The flows look their labels up by key, so that they also work in Arabic.

function querySheet() {
  return screen.UNSAFE_queryByType(Modal);
}

/** Returns the control `name`. While a sheet is open, only its controls are reachable. */
export function getControl(name, role = 'button') {
  const sheet = querySheet();
  return (sheet ? within(sheet) : screen).getByRole(role, { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

export function queryCamera() {
  return screen.queryByTestId(CAMERA_TEST_ID, { includeHiddenElements: true });
}

export async function sendEvent(element, eventName, ...eventArguments) {
  fireEvent(element, eventName, ...eventArguments);
  await flushUpdates();
}

export function pressButton(name) {
  return sendEvent(getControl(name), 'press');
}

export function selectRadio(name) {
  return sendEvent(getControl(name, 'radio'), 'press');
}

export function enterText(label, text) {
  return sendEvent(screen.getByLabelText(label), 'changeText', text);
}

export function openTab(routeName) {
  const name = new RegExp(`^${t(`tabs.${routeName}`)}(,|،|$)`);
  return sendEvent(getControl(name, /^(tab|button)$/), 'press');
}

export function scanText(data) {
  return sendEvent(screen.getByTestId(CAMERA_TEST_ID), 'barcodeScanned', { type: 'qr', data });
}

export function scanRecycler(recycler) {
  return scanText(formatRecyclerCode(recycler.id));
}

/** Presses Android's back button, or swipes back on iOS. An open sheet gets its close request. */
export function goBackWithSystem() {
  const sheet = querySheet();
  if (sheet) return sendEvent(sheet, 'requestClose');
  if (Platform.OS === 'android') {
    return runAndFlush(() => DeviceEventEmitter.emit('hardwareBackPress'));
  }
  const topScreen = screen.UNSAFE_root.findAll((node) => node.props.onNativeDismissCancelled).at(
    -1,
  );
  const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  return sendEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
}

export async function openEntry(recycler) {
  await scanRecycler(recycler);
  await pressButton(t('recycler.start'));
}

/** Fills the line in the editor. The defaults give 19 points for plastic. */
export async function fillLine({ weightText = '2.5', grade = 'B' } = {}) {
  await enterText(t('entry.weight'), weightText);
  await selectRadio(new RegExp(`^${t('grades.label', { grade })}`));
}

export async function openSummary(recycler, line) {
  await openEntry(recycler);
  await fillLine(line);
  await pressButton(t('entry.record'));
}

export async function awardCollection(recycler, line) {
  await openSummary(recycler, line);
  await pressButton(t('summary.confirm'));
}

export function getHistoryRows() {
  return screen.queryAllByRole('button', { name: /••••/ });
}

export async function openNewestCollection() {
  await openTab('History');
  await sendEvent(getHistoryRows()[0], 'press');
}
