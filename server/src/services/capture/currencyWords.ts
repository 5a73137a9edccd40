import { isCurrency, type Currency } from '@pit/core/money/currencies';

/** The more particular spellings come first. */
const SPELLINGS: [Currency, RegExp][] = [
  ['HKD', /HK\$|\bhong kong dollars?\b|港[元币]/i],
  ['CAD', /\bCA?\$|\bcanadian dollars?\b/i],
  ['AUD', /\bAU?\$|\baustralian dollars?\b/i],
  ['NZD', /\bNZ\$|\bnew zealand dollars?\b/i],
  ['SGD', /\bS\$|\bsingapore dollars?\b/i],
  ['TWD', /\bNT\$|\btaiwan dollars?\b/i],
  ['BRL', /\bR\$|\breais\b/i],
  ['USD', /(US)?\$|\b(us |american )?(dollars?|bucks)\b|美元/i],
  ['EUR', /€|\beuros?\b|欧元/i],
  ['GBP', /£|\b(british )?pounds?( sterling)?\b/i],
  ['CHF', /\b(swiss )?francs?\b/i],
  ['JPY', /JP¥|\b(japanese )?yen\b|日元/i],
  ['CNY', /\b((chinese )?yuan|renminbi|rmb)\b|人民币/i],
  ['INR', /₹|\b(indian )?rupees?\b/i],
  ['SEK', /\b(swedish )?kronor\b/i],
  ['NOK', /\bnorwegian kroner\b/i],
  ['DKK', /\bdanish kroner\b/i],
  ['PLN', /\b(polish )?zlotys?\b/i],
];

/** Before a plain "pounds" or "dollars", it names another country's. */
const NATIONALITY = /[a-z]{3}(an|ani|ese) $/i;

/** The currency that a text names by code, sign or word, and how it does. */
export function currencyIn(
  text: string,
): { currency: Currency; written: string } | undefined {
  // In small letters, only codes that are no English word.
  const code = text
    .match(/(?<![A-Za-z])([A-Z]{3}|usd|eur|gbp|chf|hkd|cny)(?![A-Za-z])/g)
    ?.find(found => isCurrency(found.toUpperCase()));
  if (code) {
    return { currency: code.toUpperCase() as Currency, written: code };
  }
  for (const [currency, spelling] of SPELLINGS) {
    const found = spelling.exec(text);
    if (found) {
      const isForeign =
        /^(dollar|pound|franc|rupee)/i.test(found[0]) &&
        NATIONALITY.test(text.slice(0, found.index));
      return isForeign ? undefined : { currency, written: found[0] };
    }
  }
  return undefined;
}
