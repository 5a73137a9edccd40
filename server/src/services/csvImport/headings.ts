import type { ColumnMapping, ColumnRole } from '@pit/core/schemas/csvImport';
import { unitOf } from './currencies';

/** Lower case, with no accents, punctuation, remarks in brackets or currency. */
export const plainHeading = (heading: string): string =>
  heading &&
  heading
    .slice(0, 80)
    .normalize('NFKD')
    .replace(/\(\s*%\s*\)/, '%')
    .replace(/\(.*\)|\[.*\]/, '')
    .replace(/[\s_](?:in[\s_])?([A-Z]{3})$/i, (whole, code: string) =>
      unitOf(code) ? '' : whole,
    )
    .toLowerCase()
    .replace(/[^\p{L}\p{N}%]/gu, '');

/** In each list the surest heading comes first; so does the surest role. */
// prettier-ignore
const HEADINGS: Record<ColumnRole, string> = {
  symbol: 'symbol, ticker, ticker symbol, stock symbol, symbol/isin, symbol/cusip, stock code, fund code, security code, code, epic, coin, kürzel, symbole, símbolo, 证券代码, 股票代码, 基金代码, 代码, 股票代號, 代號, тикер, символ',
  isin: 'isin, isin code, code isin, isin/wkn, wkn/isin',
  name: 'name, investment name, security name, stock name, fund name, company name, description, security description, product, security, instrument, company, investment, holding, asset, stock, fund, wertpapiername, bezeichnung, wertpapier, produkt, nom, libellé, produit, nombre, producto, naam, nome, 证券名称, 股票名称, 基金名称, 名称, 股票名稱, 名稱, название',
  quantity: 'quantity, qty, shares, units, no. of shares, number of shares, shares held, units held, quantity held, share count, position, stück/nominale, stück, stückzahl, anzahl, menge, bestand, anteile, quantité, cantidad, aantal, quantità, antal, 股票余额, 证券数量, 持仓数量, 持有数量, 持有份额, 持股数, 股数, 数量, 份额, 持有數量, 數量, количество, holdings, balance, amount',
  price: 'manual price, price, last price, current price, cur. price, market price, share price, unit price, price per share, close price, closing price, closing, close, last, nav, bewertungskurs, aktueller kurs, kurs, schlusskurs, preis, cours, prix, precio, koers, slotkoers, prezzo, 市价, 现价, 最新价, 当前价, 单位净值, 最新净值, 現價, цена',
  value: 'amount, local value, market value, mkt. value, mkt val, current value, total value, position value, value, balance, principal, kurswert, marktwert, wert, betrag, saldo, valeur, montant, valor, waarde, 市值, 最新市值, 参考市值, 金额, 余额, стоимость',
  cost: 'cost per unit, cost per share, cost/share, cost basis per share, avg cost, average cost, average cost basis, avg price, average price, unit cost, cost price, purchase price, buy price, einstandskurs, kaufkurs, pru, prix de revient, 成本价, 持仓成本价, 成本價',
  totalCost: 'cost basis, cost basis total, total cost, book cost, book value, einstandswert, kaufwert',
  currency: 'currency, ccy, curr, currency code, price currency, währung, devise, moneda, divisa, valuta, 币种, 货币, 幣種, валюта',
  type: 'security type, asset type, asset class, asset category, instrument type, type, category, typ, gattung, 类型',
  market: 'market, exchange, listing exchange, börse, 市场, 交易市场, 市場',
  priceDate: 'manual price date, price date, kursdatum, 净值日期',
  heldSince: 'held since, purchase date, date acquired, acquired, buy date, kaufdatum',
  rate: 'rate %, interest rate, interest rate %, interest %, zinssatz, 利率',
  maturity: 'maturity, maturity date, fälligkeit, 到期日',
  withholding: 'withholding %',
};

const SYNONYMS = Object.entries(HEADINGS).map(
  ([role, list]) =>
    [role as ColumnRole, list.split(',').map(plainHeading)] as const,
);

/** The roles that the headings alone suggest. */
export function mapHeadings(headings: readonly string[]): ColumnMapping {
  const mapping: ColumnMapping = {};
  const unused = headings.map(plainHeading);
  for (const [role, synonyms] of SYNONYMS) {
    const listsSecurities = (mapping.symbol ?? mapping.isin) !== undefined;
    const heading = synonyms.find(
      synonym =>
        unused.includes(synonym) &&
        // In a list of accounts these are money, not a count.
        (role !== 'quantity' ||
          listsSecurities ||
          !/^(amount|balance)$/.test(synonym)),
    );
    if (heading) {
      const column = unused.indexOf(heading);
      mapping[role] = column;
      unused[column] = '';
    }
  }
  return mapping;
}

/** It says what each row is and how much of it there is. */
export const isUsable = (mapping: ColumnMapping): boolean =>
  (mapping.symbol ?? mapping.isin ?? mapping.name) !== undefined &&
  (mapping.quantity ?? mapping.value) !== undefined;

export function isOwnExport(headings: readonly string[]): boolean {
  const plain = headings.map(plainHeading);
  return ['type', 'market', 'manualprice', 'manualpricedate'].every(heading =>
    plain.includes(heading),
  );
}
