import type { Layout } from '../description';
import { dividendTable, splitList } from './events';
import { fundBatch, fundHistory, fundLines, fundPayouts } from './funds';
import { plain } from './plain';
import {
  bulkWithMessage,
  coinItems,
  coinMap,
  numberedFields,
  tildeLines,
} from './quotes';
import { pairBars, rateAttributes, rateColumns } from './rates';
import { chartWithEvents, mixedSearch, quoteList } from './suffixed';

/** Ready-made descriptions, named by the shape of their replies. */
export const LAYOUTS: Record<string, Layout> = {
  plain,
  'quote-list-json': quoteList,
  'chart-events-json': chartWithEvents,
  'mixed-search-json': mixedSearch,
  'tilde-lines': tildeLines,
  'numbered-fields-json': numberedFields,
  'bulk-quotes-json': bulkWithMessage,
  'coin-items-json': coinItems,
  'coin-map-json': coinMap,
  'fund-batch-json': fundBatch,
  'fund-history-json': fundHistory,
  'fund-lines': fundLines,
  'fund-payouts-json': fundPayouts,
  'rate-attributes-xml': rateAttributes,
  'rate-columns-json': rateColumns,
  'pair-bars-csv': pairBars,
  'dividend-table-csv': dividendTable,
  'split-list-json': splitList,
};
