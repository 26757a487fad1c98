import type { Secrets } from './secrets';

/** A browser has no secure store, so it keeps no secret. */
export const secrets: Secrets = {
  read: async () => null,
  write: () => Promise.reject(new Error('A browser cannot keep a password safely.')),
  remove: async () => {},
};
