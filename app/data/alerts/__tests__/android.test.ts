import '../../../jest/androidAlerts';
import notifee from '@notifee/react-native';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {moveApp} from '../../../jest/phone';
import {wholeApp} from '../../../jest/wholeApp';

const {venue, holdCard, launch} = wholeApp();

const displayed = isService =>
  notifee.displayNotification.mock.calls
    .map(([notification]) => notification)
    .filter(({android}) => !!android.asForegroundService === isService);
const notice = () => displayed(true).at(-1);
const alertTitles = () => displayed(false).map(({title}) => title);
const serviceStops = () =>
  waitFor(() => expect(notifee.stopForegroundService).toHaveBeenCalled());

/** The user leaves the app, and Android closes its screens. */
async function pocketWithCard(ahead) {
  const card = await holdCard(ahead);
  await moveApp('active');
  launch();
  await waitFor(() => expect(notice()?.title).toContain('A-03'));
  notifee.stopForegroundService.mockClear();
  await moveApp('background');
  screen.unmount();
  return card;
}

test('with the screens closed, the service follows the card and alerts until it is served', async () => {
  const {id, number} = await pocketWithCard(3);
  expect(notice()).toMatchObject({
    title: `Booth A-03 · #${number}`,
    body: `Now serving ${number - 4} · 3\u00A0ahead`,
    data: {link: `conventioncompanion://card/${id}`},
  });

  await venue('next', 3);
  await waitFor(() => expect(notice().body).toContain("You're next"));
  expect(alertTitles()).toEqual(['Your turn is near']);

  await venue('next', 1);
  await waitFor(() =>
    expect(alertTitles()).toEqual(['Your turn is near', "It's your turn"]),
  );
  await waitFor(() => expect(notice().body).toMatch(/^Be there by \d\d:\d\d$/));
  expect(notifee.cancelNotification).toHaveBeenCalledWith(`near-${id}`);
  expect(notifee.stopForegroundService).not.toHaveBeenCalled();

  await venue('serve');
  await serviceStops();
  expect(notifee.cancelNotification).toHaveBeenCalledWith(`called-${id}`);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('while the server is out of reach, the notice gives its time and an estimate stands in', async () => {
  const {id} = await pocketWithCard(5);
  await venue('goDown');
  try {
    await waitFor(() => expect(notice().body).toMatch(/^As of \d\d:\d\d · /));
    await waitFor(() =>
      expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
        expect.objectContaining({title: 'Your turn may be near'}),
        expect.anything(),
      ),
    );
  } finally {
    await venue('comeBack');
  }
  await waitFor(() => expect(notice().body).toMatch(/^Now serving/));
  expect(notifee.cancelNotification).toHaveBeenCalledWith(`reminder-${id}`);
  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
});

test('turning Queue off, even from another phone, stops the service', async () => {
  await pocketWithCard(3);
  const body = {notificationPrefs: {queue: false}};
  await venue('asHolder', 'updateMe', {body});
  await serviceStops();
});

test('a session that ends in a pocket stops the service and clears the notifications', async () => {
  await pocketWithCard(3);
  await venue('asHolder', 'deleteMe', {});
  await serviceStops();
  await waitFor(() =>
    expect(notifee.cancelAllNotifications).toHaveBeenCalled(),
  );
});

test("a card warns when Android's Queue channel alone is blocked, until it is let through", async () => {
  notifee.isChannelBlocked.mockResolvedValue(true);
  await holdCard(3);
  await moveApp('active');
  launch();
  fireEvent.press(await screen.findByText('Waiting'));
  await screen.findByText('Notifications are blocked on this phone');
  expect(notice()).toBeUndefined();

  await moveApp('background');
  notifee.isChannelBlocked.mockResolvedValue(false);
  await moveApp('active');
  await screen.findByText(/^Put your phone away/);
  await waitFor(() => expect(notice()).toBeDefined());
});
