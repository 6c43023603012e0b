export const LONG_NAME = 'María Fernanda Villanueva-Castellanos de la Santísima Trinidad';

export const TWO_LINES = [
  { material: 'Paper', weight: '3', grade: 'A' },
  { material: 'Plastic', weight: '2.5', grade: 'B' },
];

/** The most lines, with both review warnings and a total just under the limit. */
export const EIGHT_LINES = [
  { material: 'Metal', weight: '499.99', grade: 'A' },
  { material: 'Plastic', weight: '388.88', grade: 'A' },
  { material: 'Glass', weight: '0.01', grade: 'C' },
  { material: 'Paper', weight: '48.25', grade: 'B' },
  { material: 'Plastic', weight: '12.5', grade: 'C' },
  { material: 'Metal', weight: '4.1', grade: 'B' },
  { material: 'Glass', weight: '20', grade: 'A' },
  { material: 'Paper', weight: '7.75', grade: 'C' },
];
