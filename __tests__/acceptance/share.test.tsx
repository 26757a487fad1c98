import { eventually, installApp, phone, seen, tap } from '../support/phoneApp';
import { screen, userEvent, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { fillInShare } from '../support/shareSteps';

afterEach(() => phone.share.reset());

const row = (title: string) =>
  screen.getAllByTestId('song-row').find(each => within(each).queryByText(title))!;

const greyedOut = () =>
  ['Blue Ferry', 'Echo Street', 'Lanterns'].filter(
    title => StyleSheet.flatten(row(title).props.style).opacity < 1,
  );

test('check 12: with Wi-Fi off, songs on a share are greyed and say "Source offline"', async () => {
  await installApp();
  await fillInShare();
  await tap('Connect');
  await seen('Music on nas');
  await tap('Back');
  await eventually(() => expect(greyedOut()).toEqual([]));

  phone.share.failure = 'ERR_UNREACHABLE';
  await eventually(() => expect(greyedOut()).toEqual(['Blue Ferry', 'Echo Street']));
  await userEvent.press(row('Blue Ferry'));
  expect(await seen('Source offline')).toBeVisible();
  expect(screen.queryByLabelText('Play')).toBeNull();

  phone.share.failure = null;
  await eventually(() => expect(greyedOut()).toEqual([]));
  await userEvent.press(row('Blue Ferry'));
  await eventually(() => screen.getByRole('heading', { name: 'Blue Ferry' }));
});
