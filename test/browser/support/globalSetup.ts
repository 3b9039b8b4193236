import { buildBackOffice, buildBrowserApp, serveBrowserApp } from '../../../dev/webBuilds';

/**
 * For a faster edit cycle, APP_URL points the tests at a running bundler, and
 * SKIP_BUILD=app,backoffice reuses the previous run's builds.
 */
export default async function prepareBuilds() {
  const skippedBuilds = process.env.SKIP_BUILD?.split(',') ?? [];
  if (!skippedBuilds.includes('backoffice')) await buildBackOffice();
  if (process.env.APP_URL) return;

  if (!skippedBuilds.includes('app')) await buildBrowserApp();
  const { url, close } = await serveBrowserApp();
  process.env.APP_URL = url;
  return close;
}
