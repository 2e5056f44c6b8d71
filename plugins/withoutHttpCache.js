const { withAppDelegate, withMainApplication } = require('expo/config-plugins');

// Both systems keep a disk cache of HTTP replies with their addresses. A weather address holds a
// place, which would then lie unencrypted beside the encrypted database. This turns the caches off.

const OK_HTTP = 'com.facebook.react.modules.network.OkHttpClientProvider';

/** @type {(source: string, anchor: RegExp, line: string) => string} */
function insertBefore(source, anchor, line) {
  if (source.includes(line)) return source;
  if (!anchor.test(source))
    throw new Error(`withoutHttpCache: the native template has no ${anchor}`);
  return source.replace(anchor, `${line}\n    $&`);
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) => {
  const withIos = withAppDelegate(config, (ios) => {
    ios.modResults.contents = insertBefore(
      ios.modResults.contents,
      /let delegate = ReactNativeDelegate\(\)/,
      'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)',
    );
    return ios;
  });
  return withMainApplication(withIos, (android) => {
    android.modResults.contents = insertBefore(
      android.modResults.contents,
      /loadReactNative\(this\)/,
      `${OK_HTTP}.setOkHttpClientFactory { ${OK_HTTP}.createClientBuilder().build() }`,
    );
    return android;
  });
};
