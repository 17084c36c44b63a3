// Gradle, Xcode and `npm run bundle` run this before they create a release
// bundle. It is JavaScript so that they need only `node`.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

if (!/^https:\/\/[^\s?#]+$/.test(serverUrl) || !URL.canParse(serverUrl)) {
  // Xcode lists output that starts with "error:" as a build error.
  console.error(
    `error: a release build requires the environment variable EXPO_PUBLIC_SERVER_URL to be an https:// URL without a query or fragment, got ${JSON.stringify(serverUrl)}`,
  );
  process.exit(1);
}
