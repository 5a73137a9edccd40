/** A browser signs in by email. */
export const AppleSignIn = () => null;
