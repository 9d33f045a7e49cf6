import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {wholeApp} from '../../../jest/wholeApp';
import {alerts} from '../../device/alerts';
import {storage} from '../../device/storage';
import {openLink} from '../links';
import {rootNavigation} from '../routes';

const {holdCard, launch, kill} = wholeApp();

const follow = path =>
  act(async () => openLink(`conventioncompanion://${path}`));
const arrivesAt = name =>
  waitFor(() =>
    expect(
      rootNavigation.isReady() && rootNavigation.getCurrentRoute().name,
    ).toBe(name),
  );

// Stays first: only one launch in a file is the start of a process.
test('a sign-in that outlived the app says that it failed', async () => {
  await holdCard(5);
  await storage.removeItem('persist:personal');
  Linking.getInitialURL.mockResolvedValueOnce(
    'conventioncompanion://signed-in?code=late',
  );
  launch();
  expect(await screen.findByText('Sign-in failed, try again')).toBeTruthy();
});

test('screens that Android opens anew do not follow an old tap again', async () => {
  await holdCard(5);
  launch();
  await arrivesAt('Home');
  screen.unmount();
  jest
    .spyOn(alerts, 'initialLink')
    .mockResolvedValue('conventioncompanion://inbox');
  await kill();
  launch();
  await arrivesAt('Home');
});

test('a link that comes while the navigator is starting is followed', async () => {
  const {id} = await holdCard(5);
  let answer;
  Linking.getInitialURL.mockReturnValueOnce(
    new Promise(resolve => (answer = resolve)),
  );
  launch();
  await waitFor(() => expect(Linking.getInitialURL).toHaveBeenCalled());
  await follow(`card/${id}`);
  answer(null);
  await arrivesAt('QueueCard');
});

test('a link closes an open sheet, unless it leads nowhere', async () => {
  const {id} = await holdCard(5);
  launch();
  fireEvent.press(await screen.findByLabelText('Profile'));
  fireEvent.press(await screen.findByText('Language'));

  await follow('booth/%E0%A4');
  await follow('signed-in?code=late');
  expect(await screen.findByText('日本語')).toBeTruthy();

  await follow(`card/${id}`);
  await arrivesAt('QueueCard');
  expect(
    screen.queryAllByText('日本語', {includeHiddenElements: true}).length,
  ).toBe(0);
});
