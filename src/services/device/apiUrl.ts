const DEVELOPMENT_API_PORT = 8000;

interface ApiUrlSources {
  configuredUrl: string | undefined;
  /** The URL from which Metro served the bundle. Undefined in a release build. */
  developmentBundleUrl?: string;
}

/** Returns the API server's URL without a trailing slash. */
export function resolveApiUrl({ configuredUrl, developmentBundleUrl }: ApiUrlSources): string {
  const apiUrl = configuredUrl?.trim();
  if (apiUrl) {
    if (!/^https?:\/\/./.test(apiUrl)) {
      throw new Error(`EXPO_PUBLIC_API_URL must start with https:// or http://, got "${apiUrl}"`);
    }
    return apiUrl.replace(/\/+$/, '');
  }
  if (developmentBundleUrl?.startsWith('http')) {
    const { hostname } = new URL(developmentBundleUrl);
    return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
  }
  throw new Error(
    "EXPO_PUBLIC_API_URL is not set. Set it to the API server's URL and build again.",
  );
}
