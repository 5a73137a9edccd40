import { scaleThatFits } from './textScale';

test('words and everyday amounts grow up to the limit', () => {
  expect(scaleThatFits('Coverage milestones', 16, 2)).toBe(2);
  expect(scaleThatFits('€48,000.00 a year', 16, 2)).toBe(2);
  expect(scaleThatFits('€48,000.00', 16, 1.3)).toBe(1.3);
});

test.each(['€1,234,567,890.00', '1\u202f234\u202f567\u202f890,00\u00a0€'])(
  'a long figure grows only while it fits a line: %s',
  figure => {
    expect(scaleThatFits(`You have ${figure}`, 16, 2)).toBeCloseTo(1.35);
  },
);

test('no text is made smaller', () => {
  expect(scaleThatFits('€1,234,567,890,123.45', 24, 2)).toBe(1);
});
