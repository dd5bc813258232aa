import type { ExpoConfig } from 'expo/config';

// Expo loads this file without a bundler, so it cannot import the TypeScript source of @inbox/design-tokens.
const ACCENT_COLOR = '#3B4BDB';
const LIGHT_BACKGROUND_COLOR = '#FFFFFF';
const DARK_BACKGROUND_COLOR = '#0E1016';

const APPLICATION_ID = process.env.APP_ID ?? 'com.example.inbox';

const englishStrings = {
  CFBundleDisplayName: 'Inbox',
  NSCameraUsageDescription: 'The camera is used only when you take a photo to send to a customer.',
  NSMicrophoneUsageDescription: 'The microphone is used only while you record a voice message.',
  NSPhotoLibraryUsageDescription: 'The app receives only the photos and videos that you choose to send.',
  NSPhotoLibraryAddUsageDescription: 'Photos and videos are added to your library only when you choose to save them.',
  NSLocalNetworkUsageDescription: 'The local network is used only to reach your business’s server.',
};

const arabicStrings: typeof englishStrings = {
  CFBundleDisplayName: 'الوارد',
  NSCameraUsageDescription: 'تُستخدم الكاميرا فقط عند التقاط صورة لإرسالها إلى عميل.',
  NSMicrophoneUsageDescription: 'يُستخدم الميكروفون فقط أثناء تسجيل رسالة صوتية.',
  NSPhotoLibraryUsageDescription: 'لا يصل التطبيق إلا إلى الصور والفيديوهات المختارة للإرسال.',
  NSPhotoLibraryAddUsageDescription: 'تُضاف الصور والفيديوهات إلى مكتبتك فقط عند اختيار حفظها.',
  NSLocalNetworkUsageDescription: 'تُستخدم الشبكة المحلية فقط للاتصال بخادم نشاطك التجاري.',
};

/** Libraries declare these, but attachments come through the system picker and the app draws no overlay. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_MEDIA_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_AUDIO',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VIDEO',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const configuration: ExpoConfig = {
  name: englishStrings.CFBundleDisplayName,
  slug: 'business-multichannel-inbox',
  version: '1.0.0',
  scheme: 'businessinbox',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  locales: {
    en: { ios: englishStrings, android: { app_name: englishStrings.CFBundleDisplayName } },
    ar: { ios: arabicStrings, android: { app_name: arabicStrings.CFBundleDisplayName } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // The camera, audio and image picker plugins keep the usage descriptions that are set here.
    infoPlist: {
      ...englishStrings,
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // A backup would copy cached customer conversations off the phone.
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // The app mirrors its own layout, so that switching the language needs no restart.
    ['expo-localization', { supportsRTL: false, supportedLocales: ['en', 'ar'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR, defaultChannel: 'messages' }],
    ['expo-camera', { recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-audio', { enableBackgroundPlayback: false, enableBackgroundRecording: false }],
    ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
    'expo-image-picker',
    '@react-native-community/datetimepicker',
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default configuration;
