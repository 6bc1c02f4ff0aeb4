/** The live server also serves the web build. */
export const SERVER_URL = window.location.origin;
