import { Linking } from 'react-native';
import { NetworkShare } from '../modules/network-share';
import type { ShareEntry, ShareErrorCode, ShareLogin, ShareStat } from '../modules/network-share';

export type { ShareEntry, ShareErrorCode, ShareLogin, ShareStat };

/** Calls reject with an error whose `code` is a `ShareErrorCode`, and may take any time to do so. */
export interface ShareClient {
  list(login: ShareLogin, path: string): Promise<ShareEntry[]>;
  stat(login: ShareLogin, path: string): Promise<ShareStat>;
  read(login: ShareLogin, path: string): Promise<Uint8Array>;
  /** Opens the page of the system's settings where the local network is allowed. */
  openPermissions(): Promise<void>;
}

export const shareClient: ShareClient | null = {
  list: (login, path) => NetworkShare.list(login, path),
  stat: (login, path) => NetworkShare.stat(login, path),
  read: (login, path) => NetworkShare.read(login, path),
  openPermissions: () => Linking.openSettings(),
};
