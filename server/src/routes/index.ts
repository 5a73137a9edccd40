import { accountEndpoints } from './account';
import { appleEndpoints } from './apple';
import { assistantEndpoints } from './assistant';
import { authEndpoints } from './auth';
import { billingEndpoints } from './billing';
import { captureEndpoints } from './capture';
import { endpoint, type Endpoint } from './endpoint';
import { exportEndpoints } from './export';
import { familyEndpoints } from './family';
import { holdingsEndpoints } from './holdings';
import { importCsvEndpoints } from './importCsv';
import { marketEndpoints } from './market';
import { notificationsEndpoints } from './notifications';
import { paymentsEndpoints } from './payments';
import { settingsEndpoints } from './settings';
import { statusEndpoints } from './status';
import { summaryEndpoints } from './summary';
import { syncEndpoints } from './sync';
import { writesEndpoints } from './writes';

let document: Promise<object> | undefined;

const documentEndpoint = endpoint(
  {
    method: 'get',
    path: '/openapi.json',
    summary: 'Read this document',
    open: true,
  },
  () =>
    (document ??= import('./openApi').then(({ describeApi }) =>
      describeApi(RESOURCES),
    )),
);

/** The whole API, by resource. */
export const RESOURCES: Record<string, Endpoint[]> = {
  summary: summaryEndpoints,
  sync: syncEndpoints,
  writes: writesEndpoints,
  status: [...statusEndpoints, documentEndpoint],
  auth: authEndpoints,
  settings: settingsEndpoints,
  holdings: holdingsEndpoints,
  payments: paymentsEndpoints,
  market: marketEndpoints,
  export: exportEndpoints,
  account: accountEndpoints,
  importCsv: importCsvEndpoints,
  capture: captureEndpoints,
  billing: billingEndpoints,
  apple: appleEndpoints,
  family: familyEndpoints,
  notifications: notificationsEndpoints,
  assistant: assistantEndpoints,
};
