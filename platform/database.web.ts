import { openAsync } from '@op-engineering/op-sqlite';
import type { Connection } from './connection';

// op-sqlite starts every error with advice on HTTP headers, whatever the cause.
const withoutAdvice = (error: Error) => error.message.replace(/^.*Original error: /, '');

// Begun while the page loads its fonts. The driver never retries a failure, so only a reload can.
const opening = openAsync({ name: 'library.sqlite' });
opening.catch(() => {});

export async function connect(): Promise<Connection> {
  const database = await opening.catch(error => {
    throw new Error(
      /Access Handle/i.test(error.message)
        ? 'The app is open in another tab. Close that tab, then reload this one.'
        : `${withoutAdvice(error)} Reload the page to try again.`,
    );
  });
  return {
    execute: (sql, parameters) =>
      database.execute(sql, parameters).catch(error => {
        throw new Error(withoutAdvice(error));
      }),
  };
}
