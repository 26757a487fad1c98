import { test as base, expect } from '@playwright/test';
import { AppDriver } from '../../scripts/browser/appDriver';

/** `app` is a fresh install, not yet launched. An uncaught error in the page fails the test. */
export const test = base.extend({
  app: async ({}, run) => {
    const app = new AppDriver(process.env.APP_URL);
    await run(app);
    await app.close();
    expect(app.faults).toEqual([]);
  },
});

export { expect };
