/** On how many of 100 days jellyfish were present, as `npm run hindcast` prints it: see docs/forecast.md. */
export const HINDCAST = { low: 27, watch: 32, lowWithMark: 45, lowWithoutMark: 3.5 } as const;
