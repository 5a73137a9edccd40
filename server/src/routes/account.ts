import { deleteAccountSchema } from '@pit/core/schemas/account';
import { deleteAccount } from '../services/account';
import { endpoint } from './endpoint';

export const accountEndpoints = [
  endpoint(
    {
      method: 'delete',
      path: '/account',
      summary: 'Erase the account and all of its data',
      body: deleteAccountSchema,
    },
    ({ context, caller }) => deleteAccount(context, caller.id),
  ),
];
