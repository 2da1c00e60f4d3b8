// Expo writes these into the bundle at build time, and only where they are spelt out in full.
export const API_URL = process.env.EXPO_PUBLIC_API_URL?.trim();
export const MAPBOX_TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.trim();
