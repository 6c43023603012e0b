import { createCollection } from '../dev/screenTesting/fixtures';
import { i18next } from '../localization/translator';
import { buildReceiptHtml } from './receiptHtml';

const MARKUP = '<img src="x"> & co';
const ESCAPED_MARKUP = '&lt;img src=&quot;x&quot;&gt; &amp; co';

function buildReceipt(fields, agentName = 'Amina Hassan') {
  return buildReceiptHtml(createCollection(fields), agentName);
}

afterEach(() => i18next.changeLanguage('en'));

test.each([
  '9F3A-21C7',
  '13 January 2027 12:00',
  'M. ••••\u00A0IJKL',
  'Amina Hassan',
  '2.5\u00A0kg',
  '19',
])('has a cell with "%s"', (text) => {
  expect(buildReceipt()).toContain(`<td>${text}</td>`);
});

test.each([
  [{ status: 'queued' }, 'Not yet synced'],
  [{ status: 'synced' }, 'The points are in the recycler’s balance'],
  [{ status: 'rejected', rejectCode: 'duplicate' }, 'awarded.<br>Duplicate within 2 minutes'],
  [{ status: 'voided', voidReason: 'Wrong weight' }, 'do not count.<br>Wrong weight'],
  [{ status: 'voided', isVoidPending: true }, 'The void is waiting to sync'],
])('states the status of %j', (fields, expectedText) => {
  expect(buildReceipt(fields)).toContain(expectedText);
});

test('says when there is no location', () => {
  expect(buildReceipt({ lat: null, lng: null })).toContain('<td>No location</td>');
});

test.each([
  ['the agent’s name', {}, MARKUP],
  ['the void reason', { status: 'voided', voidReason: MARKUP }, 'Amina Hassan'],
  ['the recycler’s initial', { recyclerInitial: MARKUP }, 'Amina Hassan'],
])('escapes %s', (description, fields, agentName) => {
  const html = buildReceipt(fields, agentName);

  expect(html).toContain(ESCAPED_MARKUP);
  expect(html).not.toContain('<img');
});

test('is right-to-left in Arabic', async () => {
  await i18next.changeLanguage('ar');

  expect(buildReceipt()).toContain('<html lang="ar" dir="rtl">');
});
