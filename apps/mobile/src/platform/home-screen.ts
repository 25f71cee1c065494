export type Phone = 'iphone' | 'android';

/** The kind of phone whose browser is showing the app, when it could be on the home screen instead. */
export function phoneToInstallOn(): Phone | undefined {
  return undefined;
}
