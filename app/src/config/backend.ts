import Config from 'react-native-config';

/** The server's address, from `BACKEND_URL` in the build's `.env` file. */
export const BACKEND_URL =
  Config.BACKEND_URL?.replace(/\/+$/, '') || 'http://localhost:3000';
