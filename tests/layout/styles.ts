// Under Jest, NativeWind gives no class a style. This compiles them as Metro does for a phone.
import { execFileSync } from 'node:child_process';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

export function loadNativeStyles() {
  const css = execFileSync(
    process.execPath,
    ['node_modules/tailwindcss/lib/cli.js', '--input', 'app/global.css'],
    {
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      stdio: 'pipe',
    },
  );
  injectData(cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }));
}
