import { File, Paths } from 'expo-file-system';

/**
 * A file of built content, parsed. It ships inside the app: in the APK's
 * assets on Android, and as a folder of the bundle on iOS.
 */
export const readAsset = async path =>
  JSON.parse(await new File(Paths.bundle, 'content', path).text());

/** Phones carry all content already. The browser's twin has to fetch it. */
export const keepOffline = async () => {};
