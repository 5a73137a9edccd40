import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Dec } from './decimal';
import { readTypedNumber, typedTextOf, type DecimalMark } from './typedNumber';

const SEEDED = { seed: 20270106, numRuns: 300 };
const MARKS = ['.', ',', undefined] as const;

const valueOf = (text: string, mark?: DecimalMark) => {
  const reading = readTypedNumber(text, mark);
  return reading.status === 'read' ? reading.value : reading.status;
};

const decimals = fc
  .tuple(fc.bigInt(-(10n ** 30n), 10n ** 30n), fc.integer({ min: 0, max: 18 }))
  .map(([digits, places]) => new Dec(`${digits}e-${places}`).toFixed());

describe('typed numbers', () => {
  it.each([
    ['2,500.75', '2500.75'],
    ['2.500,75', '2500.75'],
    ['1 234,5', '1234.5'],
    ['1\u202f234,567', '1234.567'],
    ['1’234.50', '1234.5'],
    ['12,34,567.89', '1234567.89'],
    ['1.234.567', '1234567'],
    ['0,123', '0.123'],
    ['1234,567', '1234.567'],
    ['1,5', '1.5'],
    [',5', '0.5'],
    [' 12. ', '12'],
    ['007', '7'],
    ['−3,25', '-3.25'],
    ['-0', '0'],
    ['１２３．５', '123.5'],
    ['١٬٢٣٤٫٥', '1234.5'],
    ['0.000000000000000001', '0.000000000000000001'],
  ])('reads %s as %s in every locale', (text, value) => {
    expect(MARKS.map(mark => valueOf(text, mark))).toEqual([
      value,
      value,
      value,
    ]);
  });

  it('lets the locale decide a text with two readings', () => {
    expect(MARKS.map(mark => valueOf('1,234', mark))).toEqual([
      '1234',
      '1.234',
      'ambiguous',
    ]);
    expect(MARKS.map(mark => valueOf('12.000', mark))).toEqual([
      '12',
      '12000',
      'ambiguous',
    ]);
  });

  it('tells which decimal mark a text proves', () => {
    expect(readTypedNumber('1,5')).toMatchObject({ proves: ',' });
    expect(readTypedNumber('1,234,567')).toMatchObject({ proves: '.' });
    expect(readTypedNumber('15')).toMatchObject({ proves: null });
    expect(readTypedNumber('1,234', '.')).toMatchObject({ proves: null });
  });

  it.each([
    '',
    '.',
    '-',
    'ten',
    '1e3',
    '12 5',
    '1,23,4',
    '1.2.3',
    '1,234 567',
    '1,5.25',
    '5k',
    '9'.repeat(101),
  ])('refuses "%s"', text => {
    expect(valueOf(text, '.')).toBe('invalid');
  });

  it('reads back the text that it gives for editing', () => {
    fc.assert(
      fc.property(decimals, fc.constantFrom('.', ','), (value, mark) => {
        expect(valueOf(typedTextOf(value, mark), mark)).toBe(value);
      }),
      SEEDED,
    );
  });

  it.each([
    ['en-US', '.'],
    ['en-IN', '.'],
    ['de-CH', '.'],
    ['ar-EG', '.'],
    ['de-DE', ','],
    ['fr-FR', ','],
    ['pt-BR', ','],
  ] as const)('reads what %s prints', (locale, mark) => {
    const format = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e14 }), thousandths => {
        expect(valueOf(format.format(thousandths / 1000), mark)).toBe(
          new Dec(thousandths).div(1000).toFixed(),
        );
      }),
      SEEDED,
    );
  });

  it('gives a plain decimal or no value, whatever is typed', () => {
    const keys = fc.string({ unit: fc.constantFrom(...'0129.,- +x') });
    fc.assert(
      fc.property(keys, text => {
        expect(valueOf(text, ',')).toMatch(/^(invalid|-?\d+(\.\d+)?)$/);
      }),
      SEEDED,
    );
  });
});
