const { expo: shippedConfig } = require('../../mobile/app.json');

// Asset paths in the shipped configuration are relative to mobile/.
const config = JSON.parse(
  JSON.stringify(shippedConfig).replaceAll('"./assets/', '"../../mobile/assets/'),
);

module.exports = {
  ...config,
  name: 'Watchlamp Dev',
  slug: 'watchlamp-dev',
  scheme: 'watchlamp-dev',
  platforms: ['ios', 'android', 'web'],
  ios: {
    ...config.ios,
    bundleIdentifier: 'org.watchlamp.dev',
    infoPlist: {
      ...config.ios.infoPlist,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
  },
  android: { ...config.android, package: 'org.watchlamp.dev' },
  web: { name: 'Watchlamp', output: 'single', favicon: '../../mobile/assets/emblem.png' },
  // The routes live in mobile/, which generates their types.
  experiments: { reactCompiler: true },
};
