import appManifest from '../../app.json';

const { name, version, android } = appManifest.expo;

export const APP_NAME = name;

export const APP_VERSION = version;

export const STORE_URL =
  process.env.EXPO_PUBLIC_STORE_URL || `https://play.google.com/store/apps/details?id=${android.package}`;
