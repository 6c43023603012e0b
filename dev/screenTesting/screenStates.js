import { t } from 'i18next';

import { DAY_MS, HOUR_MS, START_TIME } from '../testing/testApp';
import {
  awardCollection,
  enterText,
  fillLine,
  openEntry,
  openNewestCollection,
  openSummary,
  openTab,
  pressButton,
  scanRecycler,
  scanText,
  selectRadio,
} from './actions';
import { createLine } from './fixtures';

/** Options for a voided, a synced, a rejected and a queued collection. The phone ends offline. */
const EVERY_STATUS = {
  collections: [
    { voidReason: 'Wet', lines: [createLine('paper', 1)], capturedAt: START_TIME - HOUR_MS },
    { lines: [createLine('metal', 2)], capturedAt: START_TIME - 7 * DAY_MS },
  ],
  async prepare({ recycler, recordCollection, queueCollections }) {
    await recordCollection({ recyclerId: recycler.id });
    await recordCollection({ recyclerId: recycler.id });
    await queueCollections(1);
  },
};

/**
 * The states that the accessibility tests audit. `options` are those of `renderApp`, and `open`
 * leads from the first screen to the state.
 */
export const SCREEN_STATES = {
  'Sign-in with an error': {
    options: { isSignedIn: false, prepare: (testApp) => testApp.setOnline(false) },
    open: () => pressButton(t('signIn.action')),
  },
  'Verification in review': { options: { agentFields: { kycStatus: 'pending' } } },
  'Verification declined, with the deletion sheet': {
    options: { agentFields: { kycStatus: 'declined', kycDeclineReason: 'Blurred' } },
    open: () => pressButton(t('deletion.action')),
  },
  'Scan with a queue, a rejection badge and an invalid code': {
    options: EVERY_STATUS,
    open: () => scanText('hello'),
  },
  'Scan after an award': { open: ({ recycler }) => awardCollection(recycler) },
  'Scan without permission, with a wrong typed code': {
    options: { camera: { permission: 'blocked' } },
    async open() {
      await pressButton(t('scan.typeCode'));
      await pressButton(t('scan.typed.action'));
    },
  },
  'Recycler recorded recently': {
    options: {
      prepare: (testApp) => testApp.recordCollection({ recyclerId: testApp.recycler.id }),
    },
    open: ({ recycler }) => scanRecycler(recycler),
  },
  'Recycler not found': { open: () => scanRecycler({ id: 'ABCDEFGHIJKL' }) },
  'Entry with a complete, an empty and an invalid line': {
    async open({ recycler }) {
      await openEntry(recycler);
      await fillLine();
      await pressButton(t('entry.addLine'));
      await pressButton(t('entry.addLine'));
      await selectRadio(t('wasteTypes.glass.name'));
      await fillLine({ weightText: '600' });
    },
  },
  'Summary with a heavy line': {
    open: ({ recycler }) => openSummary(recycler, { weightText: '60' }),
  },
  'History empty': { open: () => openTab('History') },
  'History with every status and the date sheet': {
    options: EVERY_STATUS,
    async open() {
      await openTab('History');
      await pressButton(t('history.dates.button', { range: t('periods.all') }));
    },
  },
  'Collection with the void sheet': {
    options: { prepare: (testApp) => testApp.queueCollections(1) },
    async open() {
      await openNewestCollection();
      await pressButton(t('void.button', { minutes: 15 }));
      await enterText(t('void.reason'), t('void.quickReasons.weight'));
    },
  },
  Stats: { options: EVERY_STATUS, open: () => openTab('Stats') },
  'Profile with a snackbar and the appearance sheet': {
    async open() {
      await openTab('Profile');
      await pressButton(t('sync.action'));
      await pressButton(new RegExp(`^${t('profile.appearance')}`));
    },
  },
  'Point rates': {
    async open() {
      await openTab('Profile');
      await pressButton(t('rates.title'));
    },
  },
};
