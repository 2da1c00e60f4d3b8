export const ISLAND_TIME_ZONE = 'Europe/Madrid';
export const EMERGENCY_NUMBER = '112';
