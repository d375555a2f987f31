import { Linking, Platform } from 'react-native';

const OWN_SCHEME = /^windchill:\/*/i;

/** The router decodes a scheme link's query and joins it up unescaped, which spoils "A&B". It leaves a path alone. */
function asPath(link: string): string {
  return link.includes('://expo-development-client') ? link : link.replace(OWN_SCHEME, '/');
}

export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | Promise<string> {
  // On Android the router waits 150 ms for the link that started the app, and then settles for the bare scheme.
  // After a slow cold start, a tap on the widget would then show another place.
  if (initial && Platform.OS === 'android' && path.replace(OWN_SCHEME, '') === '') {
    return Linking.getInitialURL().then(
      (link) => asPath(link ?? path),
      () => '/',
    );
  }
  return asPath(path);
}
