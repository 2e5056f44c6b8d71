import { install, run } from './project.mjs';

const args = process.argv.slice(2);
const expoArgs = args.filter((arg) => arg !== '--sample');

install();
// Expo Go needs no build of our own. `npm start -- --dev-client` serves a development build instead.
const target = expoArgs.includes('--dev-client') ? [] : ['--go'];
const started = run(
  'expo',
  ['start', ...target, ...expoArgs],
  args.includes('--sample') ? { EXPO_PUBLIC_WEATHER_SAMPLE: '1' } : {},
);
process.exit(started ? 0 : 1);
