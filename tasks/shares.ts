import { FileMissing, SourceUnreachable, type FileSource } from '../platform/fileSource';
import type { Secrets } from '../platform/secrets';
import type { ShareClient, ShareErrorCode, ShareLogin } from '../platform/share';
import type { SourceAddress } from '../storage/sources';
import { accountOf, folderOf, uriOf, type SharePlace } from './shareAddress';

const TIME_OUT_MS = 10_000;

export const NEEDS_PHONE_APP = 'Network shares need the phone or tablet app.';

export class LocalNetworkDenied extends SourceUnreachable {
  constructor() {
    super(
      "This app may not use the local network. Open the app's page in Settings, allow Local Network (Nearby devices on Android), then try again.",
    );
  }
}

function explained(error: unknown, { host, share }: ShareLogin): Error {
  switch ((error as { code?: ShareErrorCode }).code) {
    case 'ERR_NOT_FOUND':
      return new FileMissing();
    case 'ERR_ACCESS_DENIED':
      return new Error('The share does not let this user read it.');
    case 'ERR_LOCAL_NETWORK_DENIED':
      return new LocalNetworkDenied();
    case 'ERR_LOGIN_REFUSED':
      return new SourceUnreachable(`${host} refused the user name or password.`, true);
    case 'ERR_NO_SUCH_SHARE':
      return new SourceUnreachable(`${host} has no share named "${share}".`);
    default:
      return new SourceUnreachable(`${host} cannot be reached. Check that it is on this network.`);
  }
}

function inTime<Result>(login: ShareLogin, call: Promise<Result>) {
  return new Promise<Result>((resolve, reject) => {
    const late = `${login.host} did not answer within ${TIME_OUT_MS / 1000} seconds.`;
    const timer = setTimeout(() => reject(new SourceUnreachable(late)), TIME_OUT_MS);
    call.then(resolve, error => reject(explained(error, login))).finally(() => clearTimeout(timer));
  });
}

const secretKey = (uri: string) =>
  uri.replace(/[^a-z\d.-]/gi, character => `_${character.charCodeAt(0)}_`);

/** Network shares as sources of songs. `client` is null where there is no SMB. */
export function openShares(client: ShareClient | null, secrets: Secrets) {
  function files(address: SourceAddress, password: () => Promise<string>): FileSource {
    async function call<Result>(
      path: string,
      work: (smb: ShareClient, login: ShareLogin, fullPath: string) => Promise<Result>,
    ) {
      if (!client) throw new SourceUnreachable(NEEDS_PHONE_APP, true);
      const login = {
        host: address.host ?? '',
        share: address.share ?? '',
        ...accountOf(address.user ?? ''),
        password: await password(),
      };
      const fullPath = [folderOf(address.uri), path].filter(Boolean).join('/');
      return inTime(login, work(client, login, fullPath));
    }
    return {
      list: path => call(path, (smb, ...where) => smb.list(...where)),
      stat: path => call(path, (smb, ...where) => smb.stat(...where)),
      read: path => call(path, (smb, ...where) => smb.read(...where)),
    };
  }

  async function storedPassword({ uri }: SourceAddress) {
    const password = await secrets.read(secretKey(uri)).catch(() => null);
    // A backup restored to another device brings the library, but no secrets.
    if (password === null) {
      throw new SourceUnreachable('Its password is not on this device. Add the share again.', true);
    }
    return password;
  }

  return {
    supported: client !== null,
    openPermissions: () => client?.openPermissions(),

    /** Tries a login and stores nothing. Rejects with a sentence for the user. */
    async tryLogin(place: SharePlace, user: string, password: string): Promise<SourceAddress> {
      const { host, share, folder } = place;
      const name = `${[share, folder].filter(Boolean).join('/')} on ${host}`;
      const address: SourceAddress = {
        kind: 'smb',
        name,
        uri: uriOf(place),
        bookmark: null,
        host,
        share,
        user: user || null,
      };
      try {
        await files(address, async () => password).list('');
      } catch (error) {
        throw error instanceof FileMissing
          ? new Error(`${share} has no folder "${folder}".`)
          : error;
      }
      return address;
    },

    keepPassword: ({ uri }: SourceAddress, password: string) =>
      secrets.write(secretKey(uri), password),

    forgetPassword: ({ uri }: SourceAddress) => secrets.remove(secretKey(uri)),

    /** The password is read for each call, so that a corrected one takes effect at once. */
    open: (address: SourceAddress) => files(address, () => storedPassword(address)),
  };
}

export type Shares = ReturnType<typeof openShares>;
