/** The server that sent the page. */
export const SERVER_URL = '/';
