/** A browser sells nothing, so it links to no terms of sale. */
export const TERMS_URL = undefined;
export const PRIVACY_URL = undefined;
