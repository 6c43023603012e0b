import Papa from 'papaparse';

import { createCollection } from '../dev/screenTesting/fixtures';
import { i18next } from '../localization/translator';
import { buildHistoryCsv } from './historyCsv';

function buildRows(...collections) {
  return Papa.parse(buildHistoryCsv(collections), { header: true }).data;
}

function getReasonCell(voidReason) {
  return buildRows(createCollection({ status: 'voided', voidReason }))[0].Reason;
}

afterEach(() => i18next.changeLanguage('en'));

test('starts with a byte order mark and the header', () => {
  expect(buildHistoryCsv([createCollection()])).toMatch(/^\uFEFFCollection ID,Date,Time,/);
});

test('a row holds the collection’s fields and its line', () => {
  expect(buildRows(createCollection())).toEqual([
    {
      'Collection ID': '9f3a21c7-0000-4000-8000-000000000001',
      Date: '2027-01-13',
      Time: '12:00',
      Recycler: 'M. •••• IJKL',
      Material: 'Plastic',
      Grade: 'B',
      'Weight (kg)': '2.5',
      Points: '19',
      Status: 'Synced',
      Reason: '',
      Latitude: '30.0444',
      Longitude: '31.2357',
    },
  ]);
});

test('has one row per line', () => {
  const lines = [
    { wasteType: 'metal', weightKg: 4.1, grade: 'A', points: 62 },
    { wasteType: 'paper', weightKg: 0.5, grade: 'A', points: 3 },
  ];
  const rows = buildRows(createCollection({ lines }), createCollection());

  expect(rows.map((row) => row.Material)).toEqual(['Metal', 'Paper', 'Plastic']);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '\t=1', '=1+1\nsecond line', '\n=1+1'])(
  'the reason %j gets a leading apostrophe',
  (reason) => {
    expect(getReasonCell(reason)).toBe(`'${reason}`);
  },
);

test.each(['Wet, "mixed"', 'First line\n=1+1', 'وزن خاطئ'])(
  'the reason %j stays one unchanged cell',
  (reason) => {
    expect(getReasonCell(reason)).toBe(reason);
  },
);

test('an initial that starts a formula gets a leading apostrophe', () => {
  expect(buildRows(createCollection({ recyclerInitial: '=' }))[0].Recycler).toBe("'=. •••• IJKL");
});

test('negative coordinates stay numbers', () => {
  expect(buildRows(createCollection({ lat: -33.45, lng: -70.66 }))).toMatchObject([
    { Latitude: '-33.45', Longitude: '-70.66' },
  ]);
});

test('in Arabic, text is translated and numbers and dates stay machine-readable', async () => {
  await i18next.changeLanguage('ar');

  expect(buildRows(createCollection())).toMatchObject([
    { المادة: 'بلاستيك', التاريخ: '2027-01-13', 'الوزن (كجم)': '2.5' },
  ]);
});
