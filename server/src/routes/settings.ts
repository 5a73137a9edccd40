import { accountSchema } from '@pit/core/schemas/account';
import { currency, writeStamp } from '@pit/core/schemas/fields';
import {
  settingsPatchSchema,
  settingsSchema,
} from '@pit/core/schemas/settings';
import { invalid } from '@pit/core/writes/checks';
import { accountOf } from '../services/users';
import { applyWrite } from '../services/writes';
import { endpoint } from './endpoint';
import { stamped } from './stamps';

const reply = settingsSchema.extend(accountSchema.shape);

export const settingsEndpoints = [
  endpoint(
    {
      method: 'get',
      path: '/settings',
      summary: 'Read the settings and the tier',
      reply,
    },
    ({ context, caller }) => ({
      ...caller.settings,
      ...accountOf(context, caller),
    }),
  ),
  endpoint(
    {
      method: 'patch',
      path: '/settings',
      summary: 'Change some settings',
      body: settingsPatchSchema.extend({
        ...writeStamp,
        baseCurrency: currency.nullish(),
      }),
      reply,
    },
    async ({ context, caller, body }) => {
      // A caller may send back the null that it read before one was chosen.
      if (body.baseCurrency === null && caller.settings.baseCurrency) {
        throw invalid('baseCurrency', 'is required');
      }
      const { settings } = await applyWrite(context, caller.id, {
        op: 'patchSettings',
        ...stamped({ ...body, baseCurrency: body.baseCurrency ?? undefined }),
      });
      return { ...settings, ...accountOf(context, caller) };
    },
  ),
];
