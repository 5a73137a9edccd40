import { assistant } from './en/assistant';
import { breakdowns } from './en/breakdowns';
import { capture } from './en/capture';
import { common } from './en/common';
import { family } from './en/family';
import { forms } from './en/forms';
import { holdings } from './en/holdings';
import { home } from './en/home';
import { income } from './en/income';
import { plan } from './en/plan';
import { pro } from './en/pro';
import { reminders } from './en/reminders';
import { settings } from './en/settings';
import { unsaved } from './en/unsaved';
import { welcome } from './en/welcome';
import { i18n } from './i18n';

const english = {
  assistant,
  breakdowns,
  capture,
  common,
  family,
  forms,
  holdings,
  home,
  income,
  plan,
  pro,
  reminders,
  settings,
  unsaved,
  welcome,
};

for (const [namespace, texts] of Object.entries(english)) {
  i18n.addResourceBundle('en', namespace, texts);
}

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}
