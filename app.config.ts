import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

import packageJson from './package.json' with { type: 'json' };

const APP_ID = 'app.jellyfishbeachforecast';
const INK = '#0B4F6C';
const GROUND = { light: '#F4F8FA', dark: '#0B1A22' };

/** What iOS shows when it asks for the location. Android words its own prompts. */
const LOCATION_TEXTS = {
  en: {
    inUse:
      'To list the nearest beaches and to check that a report comes from the beach. Your location stays on this phone.',
    always:
      'To tell you the jellyfish reading when you arrive at a beach, even with the app closed. Your location stays on this phone.',
  },
  de: {
    inUse:
      'Um die nächstgelegenen Strände zu zeigen und zu prüfen, ob eine Meldung vom Strand kommt. Dein Standort bleibt auf diesem Gerät.',
    always:
      'Um dir bei der Ankunft am Strand die Quallenvorhersage zu zeigen, auch wenn die App geschlossen ist. Dein Standort bleibt auf diesem Gerät.',
  },
  es: {
    inUse:
      'Para mostrar las playas más cercanas y comprobar que un aviso se envía desde la playa. Tu ubicación no sale de este teléfono.',
    always:
      'Para darte la previsión de medusas al llegar a una playa, aunque la app esté cerrada. Tu ubicación no sale de este teléfono.',
  },
  ca: {
    inUse:
      'Per mostrar les platges més properes i comprovar que un avís s’envia des de la platja. La teva ubicació no surt d’aquest telèfon.',
    always:
      'Per donar-te la previsió de meduses quan arribis a una platja, encara que l’app estigui tancada. La teva ubicació no surt d’aquest telèfon.',
  },
};

const config: ExpoConfig = {
  name: 'Jellyfish Beach Forecast',
  slug: 'jellyfish-beach-forecast',
  scheme: 'jellyfish-beach-forecast',
  version: packageJson.version,
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(LOCATION_TEXTS).map(([language, { inUse, always }]) => [
      language,
      {
        ios: {
          NSLocationWhenInUseUsageDescription: inUse,
          NSLocationAlwaysAndWhenInUseUsageDescription: always,
        },
      },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    // A backup would copy the report queue and its undo secrets off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: INK,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      // Remote push, which comes in with expo-notifications.
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // One bundle on the web too, so that first aid opens when the signal has gone.
    ['expo-router', { asyncRoutes: false }],
    '@rnmapbox/maps',
    ['expo-localization', { supportedLocales: Object.keys(LOCATION_TEXTS) }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: GROUND.light,
        dark: { image: './assets/splash-icon.png', backgroundColor: GROUND.dark },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_TEXTS.en.inUse,
        locationAlwaysAndWhenInUsePermission: LOCATION_TEXTS.en.always,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        // Geofences need the background on both systems, but no foreground service.
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: INK, enableRemoteNotifications: false },
    ],
  ],
};

// expo-task-manager adds background fetch, which geofences do not use.
export default withInfoPlist(config, (plist) => {
  plist.modResults.UIBackgroundModes = ['location'];
  return plist;
});
