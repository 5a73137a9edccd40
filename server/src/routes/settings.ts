import { accountSchema } from '@pit/core/schemas/account';
import { writeStamp } from '@pit/core/schemas/fields';
import {
  settingsPatchSchema,
  settingsSchema,
} from '@pit/core/schemas/settings';
import { accountOf } from '../services/users';
import { applyWrite } from '../services/writes';
import { endpoint } from './endpoint';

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
      body: settingsPatchSchema.extend(writeStamp),
      reply,
    },
    async ({
      context,
      caller,
      body: { mutationId, baseRevision, ...input },
    }) => {
      const { settings } = await applyWrite(context, caller.id, {
        op: 'patchSettings',
        mutationId,
        baseRevision,
        input,
      });
      return { ...settings, ...accountOf(context, caller) };
    },
  ),
];
