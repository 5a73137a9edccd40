import Config from 'react-native-config';

/** From the build's `.env` file. Each may be unset or empty. */
export const { SENTRY_DSN, TERMS_URL, PRIVACY_URL } = Config;
