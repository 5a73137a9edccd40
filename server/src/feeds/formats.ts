import { parse as parseCsv } from 'csv-parse/sync';
import { XMLParser } from 'fast-xml-parser';
import iconv from 'iconv-lite';
import { parse as parseJson } from 'lossless-json';
import type { Description } from './description';

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
});

const READERS: Record<
  Description['format'],
  (text: string, delimiter: string) => unknown
> = {
  json: text => parseJson(text, null, digits => digits),
  xml: text => xml.parse(text, true),
  csv(text, delimiter) {
    let columns: string[] = [];
    const rows = parseCsv(text, {
      delimiter,
      trim: true,
      skip_empty_lines: true,
      columns: header => (columns = header),
    });
    return { columns, rows };
  },
  lines: (text, delimiter) => ({
    rows: [...text.matchAll(/(?<![\w.])([\w.]+)="([^"]*)";/g)].map(
      ([, name, value]) => ({
        name,
        fields: value?.split(delimiter),
      }),
    ),
  }),
};

/** A reply as a tree whose numbers are text, so that no digit is lost. */
export const documentOf = (
  body: Buffer,
  { format, charset, delimiter }: Description,
): unknown => READERS[format](iconv.decode(body, charset), delimiter);
