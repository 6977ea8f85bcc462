/** A complete environment for app.config.ts that names no real project, key or host. */
export const PLACEHOLDER_SETTINGS = {
  APP_ENV: 'production',
  BUILD_NUMBER: '7',
  LINK_ORIGIN: 'https://links.thaila.invalid',
  FIREBASE_API_KEY: 'placeholder-firebase-key',
  FIREBASE_PROJECT_ID: 'demo-thaila',
  FIREBASE_APP_ID: '1:0:web:0',
  GOOGLE_SERVICES_JSON: './test/nativeCheck/placeholders/googleServices.json',
  GOOGLE_SERVICES_PLIST: './test/nativeCheck/placeholders/googleServices.plist',
  GOOGLE_MAPS_ANDROID_KEY: 'placeholder-android-maps-key',
  GOOGLE_MAPS_IOS_KEY: 'placeholder-ios-maps-key',
};
