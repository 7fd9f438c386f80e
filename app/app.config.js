const APP_ID = 'org.pethealthcarebooking.app';

module.exports = {
  name: 'Pet Healthcare',
  slug: 'pet-healthcare-booking',
  version: require('./package.json').version,
  scheme: 'pethealthcare',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID },
  web: { output: 'single', name: 'Pet Healthcare Booking' },
  extra: { apiUrl: process.env.API_URL },
};
