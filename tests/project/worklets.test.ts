import { readdirSync, readFileSync } from 'node:fs';
import { expo } from '../support/expo';
import { workletCalls } from '../support/worklets';

// A browser runs worklets on its one thread, where any call works. On a phone this one would crash.
test('in the Android bundle, no worklet of the app calls an ordinary function', () => {
  const folder = '.build/android';
  expo(['export', '-p', 'android', '--no-bytecode', '--no-minify', '--output-dir', folder]);
  const scripts = `${folder}/_expo/static/js/android`;
  const bundle = readFileSync(`${scripts}/${readdirSync(scripts)[0]}`, 'utf8');
  const unsafe = (calls) => calls.filter(({ safe }) => !safe).map(({ name }) => name);

  const calls = workletCalls(bundle);
  expect(calls.length).toBeGreaterThan(10);
  expect(unsafe(calls)).toEqual([]);

  // The check notices when a function stops being a worklet.
  const spoilt = bundle.replace(/function moved_\w+Ts\d+Factory\(/, 'function plain(');
  expect(unsafe(workletCalls(spoilt))).toContain('moved');
}, 900_000);
