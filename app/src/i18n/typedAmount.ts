import {
  readTypedNumber,
  typedTextOf,
  type DecimalMark,
} from '@pit/core/money/typedNumber';
import { formatQuantity } from './format';

const localeMark = (): DecimalMark =>
  formatQuantity('0.5').includes(',') ? ',' : '.';

/** The decimal that a text means in the phone's locale, or null. */
export function understoodAmount(text: string): string | null {
  const reading = readTypedNumber(text, localeMark());
  return reading.status === 'read' ? reading.value : null;
}

/**
 * A typed amount as a schema's input. A blank is left out, and what is no
 * number is passed on for the schema to refuse.
 */
export const typedAmount = (text: string): string | undefined =>
  text.trim() ? (understoodAmount(text) ?? text) : undefined;

/** A stored decimal as the text of an amount field. */
export const amountText = (value: string | null | undefined): string =>
  value ? typedTextOf(value, localeMark()) : '';
