import * as fc from 'fast-check';
import { newDevice, removeDevice } from '../device/state';

fc.configureGlobal({ seed: 20270106, numRuns: 200 });

beforeEach(newDevice);
afterEach(removeDevice);
