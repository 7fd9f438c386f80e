const APP_ID = 'org.pethealthcarebooking.app';
const OLIVE = '#6A6C51';

module.exports = {
  name: 'Pet Healthcare',
  slug: 'pet-healthcare-booking',
  version: require('./package.json').version,
  scheme: 'pethealthcare',
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // Plain HTTP only for a development server on the local network.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: OLIVE,
    },
    // The offline copy of pets and visits stays out of cloud backups.
    allowBackup: false,
  },
  web: { output: 'single', name: 'Pet Healthcare Booking', favicon: './assets/logo.png' },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: OLIVE }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo of your pet, of yourself or of your licence.',
        cameraPermission: 'Take a photo of your pet, of yourself or of your licence.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-localization',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
  extra: { apiUrl: process.env.API_URL },
};
