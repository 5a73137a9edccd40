import { Dec, ZERO } from '@pit/core/money/decimal';
import { readTypedNumber } from '@pit/core/money/typedNumber';

const SMALL =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES = new Map([
  ['dozen', 12],
  ['hundred', 100],
  ['thousand', 1e3],
  ['k', 1e3],
  ['grand', 1e3],
  ['lakh', 1e5],
  ['million', 1e6],
  ['m', 1e6],
  ['crore', 1e7],
  ['billion', 1e9],
  ['bn', 1e9],
]);
const FRACTIONS = new Map([
  ['half', '0.5'],
  ['quarter', '0.25'],
  ['quarters', '0.25'],
  ['tenth', '0.1'],
  ['tenths', '0.1'],
]);

const WORD = [...SMALL, ...TENS, ...FRACTIONS.keys(), ...SCALES.keys()]
  .filter(word => word.length > 1 && word !== 'grand')
  .join('|');
const LINK = '(?:[ -](?:and|point|of|an?)\\b)*[ -]';
const FIGURE = '(?<![\\p{L}\\d.,])(?:\\d+(?:[.,]\\d+)*|\\.\\d+)';

/** A run of number words, which may start with a figure, as in "1.5 million". */
const SPOKEN = new RegExp(
  `(?:${FIGURE}(?: ?k\\b|bn\\b| grand\\b|(?<=[$€£].+)m\\b|m(?= (?:euro|dollar|pound))|(?=[ -](?:and a )?(?:${WORD})\\b))|\\b(?:an? |point )?(?:${WORD})\\b)` +
    `(?:${LINK}(?:${WORD}|grand)\\b)*(?: (?:of )?an?\\b)?`,
  'giu',
);

const digitsOf = (word: string) =>
  SMALL.includes(word)
    ? SMALL.indexOf(word)
    : TENS.includes(word)
      ? 20 + 10 * TENS.indexOf(word)
      : undefined;

/** Null for words that make no one number, such as "two three". */
function valueOf(words: string[]): Dec | null {
  let total = ZERO;
  let group = ZERO;
  let room = Infinity;
  let place: Dec | null = null;
  let lastScale = 1;
  for (const [index, word] of words.entries()) {
    const digits = digitsOf(word);
    const scale = SCALES.get(word);
    const fraction = FRACTIONS.get(word);
    if (/\d/.test(word)) {
      const figure = readTypedNumber(word, '.');
      if (figure.status !== 'read') {
        return null;
      }
      [group, room] = [new Dec(figure.value), 0];
    } else if (word === 'point') {
      place = new Dec(1);
    } else if (digits !== undefined && place) {
      const size: Dec = place.div(digits < 10 ? 10 : 100);
      group = group.plus(size.times(digits));
      place = digits >= 20 ? size.times(10) : size;
    } else if (digits !== undefined) {
      if (digits >= room) {
        return null;
      }
      group = group.plus(digits);
      room = digits >= 20 ? 10 : 0;
    } else if (fraction) {
      const added = words.slice(0, index).includes('and');
      const unit = group.isZero() ? lastScale : 1;
      group = added
        ? group.plus(new Dec(fraction).times(unit))
        : (group.isZero() ? new Dec(1) : group).times(fraction);
    } else if (scale) {
      group = (group.isZero() ? new Dec(1) : group).times(scale);
      [room, place, lastScale] = [scale, null, scale];
      if (scale >= 1000) {
        [total, group] = [total.plus(group), ZERO];
      }
    }
  }
  return total.plus(group);
}

/**
 * Writes English number words as figures: "two and a half" becomes "2.5".
 * Three decimal places get a fourth, so that they cannot read as a group.
 */
export const withFigures = (sentence: string): string =>
  sentence.replace(SPOKEN, (spoken, at: number) => {
    // Inside a sentence, a capital marks a name such as "Capital One".
    if (
      at > 0 &&
      /^[A-Z]/.test(spoken) &&
      !/[.!?] $/.test(sentence.slice(0, at))
    ) {
      return spoken;
    }
    const value = valueOf(spoken.toLowerCase().match(/[\d.,]+|[a-z]+/g) ?? []);
    return (
      value?.toFixed(value.decimalPlaces() === 3 ? 4 : undefined) ?? spoken
    );
  });
