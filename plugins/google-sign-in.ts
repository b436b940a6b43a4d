/**
 * Registers the iOS redirect scheme, which is the reversed `iosClientId`. Android needs no plugin,
 * and without `iosUrlScheme` the plugin would configure Firebase, so it is then omitted.
 */
export function getGoogleSignInPlugins(iosClientId: string | undefined): [string, object][] {
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}
