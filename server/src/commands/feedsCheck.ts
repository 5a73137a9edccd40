import fs from 'node:fs/promises';
import { MARKETS, type Market } from '@pit/core/schemas/market';
import { systemClock } from '@pit/core/time/clock';
import { Command, Option } from 'commander';
import { readConfig, SetupError } from '../config/config';
import { checkSource, textOf, type Inquiry, type Report } from '../feeds/check';
import { KINDS, type Kind, type Source } from '../feeds/description';
import { loadFeeds } from '../feeds/feeds';
import { LAYOUTS } from '../feeds/layouts';
import { sourcesOf, type Environment } from '../feeds/sources';

interface Options extends Omit<Inquiry, 'saved' | 'symbols'> {
  source?: string;
  layout?: string;
  url?: string;
  reply?: string;
  kind?: Kind;
  market?: Market;
  symbols?: string;
  currency?: string;
  json?: boolean;
}

/** Stands where a saved reply is read with a layout alone. It is never asked. */
const NO_ADDRESS = 'http://localhost/{symbols}{text}';

async function sourcesFor(options: Options, env: Environment) {
  const { layout, url, reply, source: name } = options;
  if (layout) {
    if (!url && !reply) {
      throw new SetupError('With --layout, give --url or --reply.');
    }
    return sourcesOf({ layout, url: url ?? NO_ADDRESS }, layout, env);
  }
  const { clients } = await loadFeeds(readConfig(env), env);
  const sources = clients.map(client => client.source);
  if (sources.length === 0) {
    throw new SetupError(
      'No market source is set. Set FEEDS_FILE or FEED_URL, or give --layout.',
    );
  }
  if (name && !sources.some(source => source.name === name)) {
    const names = [...new Set(sources.map(source => source.name))].join(', ');
    throw new SetupError(`No source is named "${name}". There are: ${names}.`);
  }
  return sources.filter(source => !name || source.name === name);
}

async function reportsFor(options: Options): Promise<Report[]> {
  const { kind, market, reply, currency } = options;
  const sources = (await sourcesFor(options, process.env)).filter(
    (source: Source) =>
      (!kind || source.kinds.includes(kind)) &&
      (!market || source.markets.includes(market)),
  );
  if (sources.length === 0) {
    throw new SetupError('No source fits that --kind and --market.');
  }
  if (reply && sources.length > 1) {
    throw new SetupError(
      'Say what the reply is from, with --source or --kind.',
    );
  }
  const saved = reply
    ? await fs.readFile(reply).catch(({ code }: { code: string }) => {
        throw new SetupError(`Cannot read ${reply} (${code}).`);
      })
    : undefined;
  const symbols = options.symbols?.split(',');
  const reports = [];
  for (const source of sources) {
    reports.push(
      await checkSource(
        { ...source, currency: currency ?? source.currency },
        { ...options, symbols, saved },
        systemClock(),
      ),
    );
  }
  return reports;
}

export const feedsCheckCommand = new Command('feeds:check')
  .description('Show what market sources, or a saved reply, yield')
  .option('--source <name>', 'check only this source of FEEDS_FILE')
  .addOption(
    new Option('--layout <name>', 'use a layout in place of the settings')
      .choices(Object.keys(LAYOUTS))
      .conflicts('source'),
  )
  .option('--url <address>', 'the address to ask, with --layout')
  .option('--reply <file>', 'read this saved reply and ask nobody')
  .addOption(new Option('--kind <kind>', 'only sources of this').choices(KINDS))
  .addOption(new Option('--market <market>', 'the market').choices(MARKETS))
  .option('--symbols <list>', 'symbols as the app stores them, with commas')
  .option('--text <text>', 'what to search for')
  .option('--quote <currency>', 'the currency to ask a source of pairs for')
  .option('--currency <currency>', 'in place of the source’s "currency"')
  .option('--json', 'print JSON')
  .action(async (options: Options) => {
    const reports = await reportsFor(options);
    console.log(
      options.json
        ? JSON.stringify(reports, null, 2)
        : reports.map(textOf).join('\n\n'),
    );
    if (reports.some(report => report.outcome !== 'ok')) {
      process.exitCode = 1;
    }
  });
