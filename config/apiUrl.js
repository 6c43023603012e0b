/** Returns the API's base URL from the build settings. Throws unless it is an HTTPS URL. */
export function getApiUrl() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!/^https:\/\/[^\s/]\S*$/.test(apiUrl ?? '')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL; got ${JSON.stringify(apiUrl)}`);
  }
  return apiUrl;
}
