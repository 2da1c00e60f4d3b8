// Expo writes these into the bundle at build time, and only where they are spelt out in full.
export const API_URL = process.env.EXPO_PUBLIC_API_URL?.trim();
/** Where links shared from a phone lead. The server serves the web app beside the API, unless it runs alone. */
export const WEB_URL = process.env.EXPO_PUBLIC_WEB_URL?.trim() || API_URL;
export const MAPBOX_TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.trim();
