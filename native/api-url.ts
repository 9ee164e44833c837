import Constants from 'expo-constants';

const DEVELOPMENT_SERVER_PORT = 8080;

/**
 * The configured server. A development build without one uses the computer that serves its
 * bundle. `app.config.ts` requires an HTTPS address for a release build.
 */
export function getApiUrl(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  const configuredUrl = extra?.apiUrl as string | undefined;
  if (configuredUrl) return configuredUrl;
  if (!hostUri) throw new Error('API_URL was not set when the app was built');
  return `http://${new URL(`http://${hostUri}`).hostname}:${DEVELOPMENT_SERVER_PORT}`;
}
