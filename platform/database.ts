import { openAsync } from '@op-engineering/op-sqlite';
import type { Connection } from './connection';

/** op-sqlite's default place is private to the app on both phones, unlike Documents on iOS. */
export const connect = (): Promise<Connection> => openAsync({ name: 'library.sqlite' });
