import { i18n } from '../../i18n/i18n';

/** A field's hint, after the value that was understood, if there is one. */
export const readAs = (value: string | undefined, hint?: string) =>
  [value && i18n.t('forms:understood', { value }), hint]
    .filter(Boolean)
    .join('\n');
