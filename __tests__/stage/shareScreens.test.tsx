import { eventually, fillIn, installApp, pass, phone, seen, tap } from '../support/phoneApp';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fillInShare } from '../support/shareSteps';
import { SHARE_LOGIN } from '../support/standInShare';

beforeEach(installApp);
afterEach(() => phone.share.reset());

const keptPasswords = () => [...phone.secrets.kept.values()];

test('a mistake is named, keeps what was typed and stores nothing', async () => {
  await fillInShare({ Host: 'nas', Password: 'wrong' });
  await tap('Connect');
  await seen('Enter the name of the shared folder.');
  await fillIn('Share', 'Music');
  await tap('Connect');
  await seen('nas refused the user name or password.');
  expect(keptPasswords()).toEqual([]);

  await tap('Edit');
  await tap('Cancel');
  await tap('Network share');
  await fillIn('Password', SHARE_LOGIN.password);
  await tap('Connect');
  await seen('Music on nas');
  expect(keptPasswords()).toEqual([SHARE_LOGIN.password]);
});

test('a host that never answers shows progress, then the time-out', async () => {
  await fillInShare();
  phone.share.failure = 'silence';
  await tap('Connect');
  await pass(9000);
  expect(screen.getByLabelText('Connect')).toBeBusy();
  await pass(1000);
  expect(screen.getByText('nas did not answer within 10 seconds.')).toBeVisible();
});

test('Cancel while connecting adds nothing, also when the host then answers', async () => {
  await fillInShare();
  let answer;
  jest.spyOn(phone.share, 'list').mockReturnValueOnce(new Promise(resolve => (answer = resolve)));
  await tap('Connect');
  await tap('Cancel');
  answer([]);
  await pass(1000);
  expect(keptPasswords()).toEqual([]);
  expect(screen.queryByText('Music on nas')).toBeNull();
});

test('a denied local network leads to the system settings', async () => {
  await fillInShare();
  phone.share.failure = 'ERR_LOCAL_NETWORK_DENIED';
  await tap('Connect');
  await seen(/allow Local Network/);
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  phone.share.failure = null;
  await tap('Try again');
  await seen('Music on nas');
});

test('a refused login is not tried over and over, and adding the share again mends it', async () => {
  await fillInShare();
  await tap('Connect');
  await seen('Music on nas');
  await pass(2000);
  phone.share.failure = 'ERR_LOGIN_REFUSED';
  await seen('nas refused the user name or password.');
  const tries = phone.share.logins.length;
  await pass(60_000);
  expect(phone.share.logins).toHaveLength(tries);

  phone.share.failure = null;
  await tap('Back');
  await fillInShare({ Host: 'smb://nas/Music/' });
  await tap('Connect');
  await eventually(() => expect(screen.getAllByText('ok')).toHaveLength(2));
  expect(screen.getAllByTestId('source-row')).toHaveLength(2);
});

test('removing a share deletes its password', async () => {
  await fillInShare();
  await tap('Connect');
  await seen('Music on nas');
  await tap('Remove', -1);
  await seen(/^Remove “Music on nas”/);
  await tap('Remove', -1);
  await eventually(() => expect(keptPasswords()).toEqual([]));
});
