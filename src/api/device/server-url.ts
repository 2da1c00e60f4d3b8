import Constants from 'expo-constants';

import { API_URL } from '@/config/environment';

/** Only a development build can lack the setting. It calls Metro, which passes requests on to the demo's server. */
export const SERVER_URL = API_URL || `http://${Constants.expoConfig?.hostUri}`;
