import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

/** Runs Expo's command line, as a release build would, and gives what it prints. */
export const expo = (args, env = {}, cwd = '.') =>
  execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      GOOGLE_MAPS_ANDROID_KEY: '',
      JEST_WORKER_ID: undefined,
      NODE_ENV: 'production',
      ...env,
    },
  });
