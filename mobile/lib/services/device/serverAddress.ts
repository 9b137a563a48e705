import Constants from 'expo-constants';

/** The address given as PATROL_SERVER_URL when the app was built. */
export function defaultServerAddress(): string | null {
  const address: unknown = Constants.expoConfig?.extra?.serverUrl;
  return typeof address === 'string' ? address : null;
}
