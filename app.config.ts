import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type ConfigPlugin, withGradleProperties, withInfoPlist } from 'expo/config-plugins';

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
      'To notice in the background when you arrive at a beach, and tell you its jellyfish reading. Your location stays on this phone.',
  },
  de: {
    inUse:
      'Um die nächstgelegenen Strände zu zeigen und zu prüfen, ob eine Meldung vom Strand kommt. Dein Standort bleibt auf diesem Gerät.',
    always:
      'Um im Hintergrund zu erkennen, wann du an einem Strand ankommst, und dir seine Quallenvorhersage zu zeigen. Dein Standort bleibt auf diesem Gerät.',
  },
  es: {
    inUse:
      'Para mostrar las playas más cercanas y comprobar que un aviso se envía desde la playa. Tu ubicación no sale de este teléfono.',
    always:
      'Para detectar en segundo plano cuándo llegas a una playa y darte su previsión de medusas. Tu ubicación no sale de este teléfono.',
  },
  ca: {
    inUse:
      'Per mostrar les platges més properes i comprovar que un avís s’envia des de la platja. La teva ubicació no surt d’aquest telèfon.',
    always:
      'Per detectar en segon pla quan arribes a una platja i donar-te’n la previsió de meduses. La teva ubicació no surt d’aquest telèfon.',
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
    ['expo-router', { asyncRoutes: false, sitemap: false }],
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
        // Android's geofences need background location, but no foreground service.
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

/** Geofences need no background mode, and Apple rejects an unused one. expo-task-manager adds `fetch`. */
const withoutBackgroundModes: ConfigPlugin = (app) =>
  withInfoPlist(app, (plist) => {
    delete plist.modResults.UIBackgroundModes;
    return plist;
  });

/** @rnmapbox/maps 10.3.5 names `proguard-android.txt`, which stops Android's Gradle plugin 9 by default. */
const withOldProguardFile: ConfigPlugin = (app) =>
  withGradleProperties(app, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'android.r8.proguardAndroidTxt.disallowed',
      'false',
    );
    return gradle;
  });

export default withOldProguardFile(withoutBackgroundModes(config));
