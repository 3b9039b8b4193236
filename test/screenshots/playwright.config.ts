import baseConfig from '../../playwright.config';

export default { ...baseConfig, testDir: '.', globalSetup: '../browser/support/globalSetup.ts' };
