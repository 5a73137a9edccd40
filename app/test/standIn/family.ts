import { combineTotals, type MemberTotals } from '@pit/core/numbers/family';
import { baseOf, computeNumbers } from '@pit/core/numbers/numbers';
import { Refusal } from '@pit/core/refusal';
import { acceptSchema, INVITE_CODE_LENGTH } from '@pit/core/schemas/family';
import { parseInput } from '@pit/core/schemas/parse';
import { v4 } from 'uuid';
import type { Outgoing } from '../../src/services/backend/transport';
import type { StandInAccount, World } from './account';

const INVITE_LIFE_MS = 48 * 3_600_000;

/** The family calls of the stand-in, for members with a base currency. */
export function standInFamily(
  world: World,
  caller: (request: Outgoing) => StandInAccount,
) {
  const partners = new Map<StandInAccount, StandInAccount>();
  const invites = new Map<
    StandInAccount,
    { code: string; expiresAt: string }
  >();

  function unlinked(request: Outgoing) {
    const account = caller(request);
    if (partners.has(account)) {
      throw new Refusal('conflict', 'A family has two members.');
    }
    return account;
  }

  function totalsOf(member: StandInAccount): MemberTotals {
    const numbers = computeNumbers(member.portfolio(), world.clock());
    return {
      currency: baseOf(numbers),
      netWorthBase: numbers.netWorth.toFixed(),
      monthlyIncomeBase: numbers.monthlyIncome.toFixed(),
      spending: numbers.spending?.toFixed() ?? null,
      complete: numbers.complete,
    };
  }

  function leave(account: StandInAccount) {
    partners.delete(partners.get(account) ?? account);
    partners.delete(account);
    invites.delete(account);
  }

  const routes = {
    'POST /family/invite': (request: Outgoing) => {
      const code = v4().slice(0, INVITE_CODE_LENGTH).toUpperCase();
      const expires = new Date(world.clock().getTime() + INVITE_LIFE_MS);
      const invite = { code, expiresAt: expires.toISOString() };
      invites.set(unlinked(request), invite);
      return invite;
    },
    'POST /family/accept': (request: Outgoing) => {
      const account = unlinked(request);
      const { code } = parseInput(acceptSchema, request.body);
      const now = world.clock().toISOString();
      const [inviter] =
        [...invites].find(
          ([, invite]) => invite.code === code && invite.expiresAt > now,
        ) ?? [];
      if (!inviter || inviter === account) {
        throw new Refusal('invalid', 'That code is wrong, used or expired.');
      }
      [account, inviter].forEach(member => invites.delete(member));
      partners.set(account, inviter).set(inviter, account);
    },
    'GET /family/link': (request: Outgoing) => ({
      linked: partners.has(caller(request)),
    }),
    'GET /family': (request: Outgoing) => {
      const account = caller(request);
      const partner = partners.get(account);
      if (!partner) {
        throw new Refusal('not_found', 'You are not linked with a partner.');
      }
      const own = totalsOf(account);
      return combineTotals(
        [own, totalsOf(partner)],
        world.market.rates,
        own.currency,
      );
    },
    'DELETE /family': (request: Outgoing) => leave(caller(request)),
  };

  return { routes, leave };
}
