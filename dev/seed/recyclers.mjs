/** The recyclers of the seeded history. */
export const REGULAR_RECYCLERS = [
  { id: 'ABCDEFGHIJKL', displayName: 'Amara Okafor' },
  { id: 'MNOPQRSTUVWX', displayName: 'Youssef Karim' },
  { id: 'K7QD2RWM4TZP', displayName: 'Beatriz Almeida' },
  { id: 'H3VNX6CJ5EGB', displayName: 'Chen Wei' },
  { id: 'T5LAY2FSD7RQ', displayName: 'مريم عبد الرحمن' },
  { id: 'W4GZP6UKB3NH', displayName: 'Riverside Neighborhood Recycling Cooperative' },
];

export const RECYCLERS = [
  ...REGULAR_RECYCLERS,
  { id: 'FIRSTVISIT22', displayName: 'Daniel Novak' },
  { id: 'BLOCKED23456', displayName: 'Peter Lang', status: 'blocked' },
];
