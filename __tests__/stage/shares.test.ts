import { FileMissing, SourceUnreachable } from '../../platform/fileSource';
import { readShareForm } from '../../tasks/shareAddress';
import { LocalNetworkDenied, openShares } from '../../tasks/shares';
import { SHARE_LOGIN, StandInSecrets, StandInShare } from '../support/standInShare';

jest.useFakeTimers();

describe('the form', () => {
  const read = (host, share = '') => readShareForm({ host, share, user: '', password: '' });

  test.each([
    ['nas', 'Music', 'nas', 'Music', ''],
    [' 192.168.1.20 ', ' /Music/ ', '192.168.1.20', 'Music', ''],
    ['\\\\nas\\Music', '', 'nas', 'Music', ''],
    ['\\\\nas\\Music\\', 'music', 'nas', 'Music', ''],
    ['"\\\\nas\\Music\\Live sets\\2027"', '', 'nas', 'Music', 'Live sets/2027'],
    ['smb://nas.local/My%20Music', '', 'nas.local', 'My Music', ''],
    ['SMB://nas:445/Music/100% live', '', 'nas', 'Music', '100% live'],
    ['smb://nas', 'Music\\Basi', 'nas', 'Music', 'Basi'],
    ['\\\\nas\\A%20B', '', 'nas', 'A%20B', ''],
    ['smb://[fd00::20]/Music', '', 'fd00::20', 'Music', ''],
  ])('reads %s and "%s"', (typedHost, typedShare, host, share, folder) => {
    expect(read(typedHost, typedShare).place).toEqual({ host, share, folder });
  });

  test('takes the user from an address', () => {
    expect(read('smb://STUDIO;band@nas/Music').user).toBe('STUDIO\\band');
  });

  test.each([
    ['', 'Music', { host: /Enter a name/ }],
    ['my nas', 'Music', { host: /Enter a name/ }],
    ['http://nas/Music', '', { host: /Enter a name/ }],
    ['nas', '', { share: /Enter the name/ }],
    ['nas:139', 'Music', { host: /445/ }],
    ['smb://band:secret@nas/Music', '', { host: /its own field/ }],
    ['\\\\nas\\Music', 'Films', { share: /already names/ }],
  ])('refuses %s and "%s"', (host, share, errors) => {
    const [[field, message]] = Object.entries(errors);
    expect(read(host, share)).toEqual({ errors: { [field]: expect.stringMatching(message) } });
  });
});

describe('a share', () => {
  const server = new StandInShare();
  const { host, share, user, password } = SHARE_LOGIN;
  let secrets: StandInSecrets;
  let shares: ReturnType<typeof openShares>;

  beforeEach(() => {
    server.put('Basi è più/one.mid', Uint8Array.of(1, 2, 3));
    secrets = new StandInSecrets();
    shares = openShares(server, secrets);
  });
  afterEach(() => server.reset());

  async function add(folder = 'Basi è più', account = user) {
    const address = await shares.tryLogin({ host, share, folder }, account, password);
    await shares.keepPassword(address, password);
    return address;
  }

  test('is listed and read from its folder down', async () => {
    const source = shares.open(await add());
    expect(await source.list('')).toMatchObject([{ name: 'one.mid', isDirectory: false }]);
    expect(await source.stat('one.mid')).toMatchObject({ size: 3 });
    expect([...(await source.read('one.mid'))]).toEqual([1, 2, 3]);
    await expect(source.read('two.mid')).rejects.toBeInstanceOf(FileMissing);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('keeps its password in the secure store alone, until it is removed', async () => {
    const address = await add();
    expect(JSON.stringify(address)).not.toContain(password);
    expect([...secrets.kept.values()]).toEqual([password]);
    await shares.forgetPassword(address);
    await expect(shares.open(address).list('')).rejects.toMatchObject({
      message: expect.stringContaining('Add the share again'),
      needsUser: true,
    });
  });

  test('logs in to a Windows domain', async () => {
    await add('', 'STUDIO\\band');
    expect(server.logins[0]).toMatchObject({ domain: 'STUDIO', user: 'band' });
  });

  test('names a folder that is not there', () =>
    expect(add('Live')).rejects.toThrow('Music has no folder "Live".'));

  test.each([
    ['ERR_UNREACHABLE', SourceUnreachable, /nas cannot be reached/, false],
    ['ERR_LOGIN_REFUSED', SourceUnreachable, /refused the user name or password/, true],
    ['ERR_NO_SUCH_SHARE', SourceUnreachable, /no share named "Music"/, false],
    ['ERR_LOCAL_NETWORK_DENIED', LocalNetworkDenied, /allow Local Network/, false],
    ['ERR_ACCESS_DENIED', Error, /does not let this user/, undefined],
  ])('explains %s', async (code, kind, message, needsUser) => {
    const source = shares.open(await add());
    server.failure = code;
    const error = await source.read('one.mid').catch(thrown => thrown);
    expect(error.constructor).toBe(kind);
    expect(error.message).toMatch(message);
    expect(error.needsUser).toBe(needsUser);
  });

  test.each(['list', 'stat', 'read'])('gives up on %s after 10 seconds', async call => {
    const source = shares.open(await add());
    server.failure = 'silence';
    const failed = jest.fn();
    source[call]('').catch(failed);
    await jest.advanceTimersByTimeAsync(9_999);
    expect(failed).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(failed).toHaveBeenCalledWith(expect.any(SourceUnreachable));
  });
});
