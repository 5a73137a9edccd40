import type { Currency } from '@pit/core/money/currencies';
import { combineTotals, type MemberTotals } from '@pit/core/numbers/family';
import { computeNumbers } from '@pit/core/numbers/numbers';
import { Refusal } from '@pit/core/refusal';
import type { Totals } from '@pit/core/schemas/summary';
import type { User } from '../../db/models/accounts';
import type { Context } from '../context';
import { readRates } from '../market/rates';
import { loadNumbersInput } from '../portfolio';
import { withUser, withUserIfAny } from '../users';
import { partnerOf } from './links';

const noPartner = () =>
  new Refusal('not_found', 'You are not linked with a partner.');

/** `fallback` serves a member who has not chosen a base currency yet. */
async function storeTotals(context: Context, member: User, fallback: Currency) {
  const baseCurrency = member.settings.baseCurrency ?? fallback;
  const settings = { ...member.settings, baseCurrency };
  const portfolio = await loadNumbersInput(context, { ...member, settings });
  const numbers = computeNumbers(portfolio, context.clock());
  await context.db.query('DELETE FROM member_totals WHERE user_id = $1', [
    member.id,
  ]);
  await context.db.query(
    `INSERT INTO member_totals (user_id, currency, net_worth_base,
         monthly_income_base, spending, complete, updated_at)
       SELECT user_id, $2, $3, $4, $5, $6, $7
       FROM family_links WHERE user_id = $1`,
    [
      member.id,
      baseCurrency,
      numbers.netWorth.toFixed(),
      numbers.monthlyIncome.toFixed(),
      numbers.spending?.toFixed() ?? null,
      numbers.complete,
      context.clock(),
    ],
  );
}

/** Both members' totals as of now, summed in the viewer's currency. */
export async function familyTotals(
  context: Context,
  viewer: User,
): Promise<Totals> {
  const partnerId = await partnerOf(context, viewer.id);
  if (!partnerId) {
    throw noPartner();
  }
  const currency = viewer.settings.baseCurrency;
  if (!currency) {
    const unknown = {
      netWorth: null,
      monthlyIncome: null,
      coveragePercent: null,
    };
    return { currency, ...unknown, complete: false };
  }
  const store = (member: User) => storeTotals(context, member, currency);
  await withUser(context, viewer.id, store);
  // The partner's deletion must not read as the viewer's own.
  await withUserIfAny(context, partnerId, store);
  const members = await context.db.query<MemberTotals>(
    `SELECT currency, net_worth_base::text AS "netWorthBase",
       monthly_income_base::text AS "monthlyIncomeBase", spending::text, complete
     FROM family_links link JOIN member_totals totals
       ON totals.user_id IN (link.user_id, link.partner_id)
     WHERE link.user_id = $1`,
    [viewer.id],
  );
  if (members.length < 2) {
    throw noPartner();
  }
  return combineTotals(members, await readRates(context), currency);
}
