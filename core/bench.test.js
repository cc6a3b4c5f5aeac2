import { bench, restore } from './bench.js';

const after = (item, [rule, day]) => ({ ...item, ...rule(item, day)[0].fields });

test('each spell on the bench is kept, unless it ended on the day that it began', () => {
  const steps = [
    [bench, '2027-01-02'],
    [restore, '2027-01-05'],
    [bench, '2027-01-07'],
    [restore, '2027-01-07'],
    [bench, '2027-01-09'],
  ];
  expect(steps.reduce(after, {}).benched).toEqual([
    { from: '2027-01-02', until: '2027-01-05' },
    { from: '2027-01-09', until: null },
  ]);
});
