import { runInThisContext } from 'node:vm';

/** Node's own fetch, from outside the sandbox in which jest-expo replaces it. */
export const fetch = runInThisContext('fetch');
