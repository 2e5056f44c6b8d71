// expo-crypto, on Node's own randomness.
import { randomBytes, randomFillSync } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const getRandomValues = (array) => randomFillSync(array);

export const getRandomBytesAsync = async (count) => new Uint8Array(randomBytes(count));
