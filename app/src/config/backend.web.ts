/** The server that served the page. */
export const BACKEND_URL = window.location.origin;
