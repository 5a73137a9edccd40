import { z } from 'zod';

/** An address with one of the given schemes. */
export const urlOf = (...schemes: string[]) =>
  z.url({
    protocol: new RegExp(`^(${schemes.join('|')})$`),
    error: `must be an address that starts with ${schemes.join(':// or ')}://`,
  });

export const webUrl = urlOf('http', 'https');
