import { NativeModules } from 'react-native';

import { parseOrigin } from './parseOrigin';

const DEVELOPMENT_API_PORT = 8000;

/** Returns the API origin on the machine whose Metro server delivered this bundle. */
export function getDevelopmentApiUrl(): string {
  const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
  const metroHost = new URL(bundleUrl).hostname;
  if (metroHost === '') {
    throw new Error(`bundleUrl="${bundleUrl}" has no host; start Metro and relaunch the app`);
  }
  return `http://${metroHost}:${DEVELOPMENT_API_PORT}`;
}

export function validateReleaseApiUrl(apiUrl: string): string {
  if (!apiUrl.startsWith('https://') || parseOrigin(apiUrl) !== apiUrl) {
    throw new Error(
      `apiUrl="${apiUrl}" in src/services/phone/releaseConfig.json must be an https origin ` +
        'without a trailing slash, such as https://api.example.com',
    );
  }
  return apiUrl;
}
