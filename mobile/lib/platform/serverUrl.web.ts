/** The live server also serves the web build. */
export const SERVER_URL: string = window.location.origin;
