import { byId } from '@pit/core/collections';
import type { CsvPart } from '@pit/core/export/file';
import { paymentRows } from '@pit/core/income/months';
import { roundMoney } from '@pit/core/money/decimal';
import { computeNumbers, type Numbers } from '@pit/core/numbers/numbers';
import { valueAndShare } from '@pit/core/numbers/summary';
import { Refusal } from '@pit/core/refusal';
import { isTradable } from '@pit/core/schemas/holding';
import type { Payment } from '@pit/core/schemas/payment';
import { stringify } from 'csv-stringify/sync';
import type { User } from '../../db/models/accounts';
import type { Context } from '../context';
import { loadNumbersInput, loadPortfolio } from '../portfolio';
import { requirePro } from '../users';

type Cell = string | null | undefined;

/** The headings, each with how to fill its column. */
type Columns<Row> = Record<string, (row: Row) => Cell>;

const LOOKS_LIKE_A_VALUE =
  /^(?:[\d.,:/e+% -]+|true|false|(?:\d+[ -]?)?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[ -]?\d+)$/i;
const LOOKS_LIKE_A_FORMULA = /^[=+\-@\t\r＝＋－＠']/;

/**
 * Keeps a user's text as text in a spreadsheet, which would otherwise drop the
 * zeros of `0700` or run `=1+1`. The CSV import takes both guards off again.
 */
function asText(text: Cell): Cell {
  if (text && LOOKS_LIKE_A_VALUE.test(text)) {
    return `="${text}"`;
  }
  return text && LOOKS_LIKE_A_FORMULA.test(text) ? `'${text}` : text;
}

function table<Row>(rows: readonly Row[], columns: Columns<Row>): string {
  const cells = Object.values(columns);
  return stringify(
    [Object.keys(columns), ...rows.map(row => cells.map(cell => cell(row)))],
    { bom: true, record_delimiter: 'windows', quoted_match: /[\r\n]/ },
  );
}

function holdingsTable(numbers: Numbers): string {
  const rounded = valueAndShare(numbers);
  const rows = numbers.holdings
    .map(({ holding, price, local, value }) => ({
      ...holding,
      ...rounded(value),
      price,
      local,
      tradable: isTradable(holding.type),
    }))
    .sort(
      (a, b) => a.type.localeCompare(b.type) || a.name.localeCompare(b.name),
    );
  return table(rows, {
    Type: row => row.type,
    Market: row => row.market,
    Symbol: row => asText(row.symbol),
    Name: row => asText(row.name),
    Quantity: row => row.quantity,
    Currency: row => row.currency,
    Amount: row => (row.tradable ? null : row.manualValue),
    'Manual price': row => (row.tradable ? row.manualValue : null),
    'Manual price date': row => (row.tradable ? row.manualValueOn : null),
    'Cost per unit': row => row.cost,
    'Rate %': row => row.rate,
    Maturity: row => row.maturity,
    'Held since': row => row.heldSince,
    'Withholding %': row => row.withholdingPercent,
    Price: row => (row.tradable ? row.price?.amount.toFixed() : null),
    'Price currency': row => (row.tradable ? row.price?.currency : null),
    Value: ({ price, local }) =>
      price && local && roundMoney(local, price.currency),
    'Value currency': row => row.price?.currency,
    'Base value': row => row.value,
    'Base currency': () => numbers.currency,
    'Share %': row => row.sharePercent,
  });
}

function paymentsTable(numbers: Numbers): string {
  const holdings = byId(numbers.portfolio.holdings);
  const holdingOf = (payment: Payment) => holdings.get(payment.holdingId ?? '');
  return table(paymentRows(numbers), {
    Date: row => row.payment.payDate,
    Kind: row => row.payment.kind,
    Name: row => asText(row.name),
    Market: row => holdingOf(row.payment)?.market,
    Symbol: row => asText(holdingOf(row.payment)?.symbol),
    Amount: row => row.payment.amount,
    Currency: row => row.payment.currency,
    'Ex-date': row => row.payment.exDate,
    Origin: row => row.payment.origin,
    Recurring: row => (row.payment.recurring ? 'yes' : 'no'),
    'Base amount': row => row.value,
    'Base currency': () => numbers.currency,
  });
}

/** What the app lists, with the figures that it shows. */
export async function exportCsv(
  context: Context,
  user: User,
  part: CsvPart,
): Promise<string> {
  requirePro(context, user, 'CSV export');
  if (!user.settings.baseCurrency) {
    throw new Refusal('invalid', 'Choose a base currency first.');
  }
  const [load, tableOf] =
    part === 'holdings'
      ? [loadNumbersInput, holdingsTable]
      : [loadPortfolio, paymentsTable];
  return tableOf(computeNumbers(await load(context, user), context.clock()));
}
