import {MINUTE_MS} from '@companion/core';
import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {wholeApp} from '../../../jest/wholeApp';
import {registerAlertTasks} from '../../../src/device/alerts';

const {venue, holdCard, launch, kill} = wholeApp();

const reminderIs = (title, minutes) =>
  waitFor(() => {
    const [reminder, {timestamp}] =
      notifee.createTriggerNotification.mock.lastCall;
    expect(reminder.title).toBe(title);
    expect(reminder.body).toMatch(/^This is an estimate .* booth A-03/);
    expect(Math.round((timestamp - Date.now()) / MINUTE_MS)).toBe(minutes);
  });

const reminderGoes = card =>
  waitFor(() =>
    expect(notifee.cancelNotification).toHaveBeenCalledWith(
      `reminder-${card.id}`,
    ),
  );

const press = async words => fireEvent.press(await screen.findByText(words));

test('one reminder, worded as an estimate, moves with the queue and goes at the call', async () => {
  const card = await holdCard(5);
  expect(card.queue.avgServiceMin).toBe(3);
  launch();
  await reminderIs('Your turn may be near', 9);
  await press('Waiting');
  await screen.findByText(/your iPhone can only remind you at an estimated/);

  await venue('next', 1);
  await reminderIs('Your turn may be near', 6);
  await venue('next', 4);
  await reminderIs('It may be your turn', 1);
  await venue('next', 1);
  await reminderGoes(card);

  const {calls} = notifee.createTriggerNotification.mock;
  expect(new Set(calls.map(([{id}]) => id)).size).toBe(1);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('turning Queue off cancels the reminder', async () => {
  const card = await holdCard(0);
  launch();
  await reminderIs('It may be your turn', 1);
  fireEvent.press(await screen.findByLabelText('Profile'));
  await press('When your turn is near or called');
  await reminderGoes(card);
});

test('a tap that starts the app opens the card, and a reminder that it has outlived is taken down', async () => {
  const card = await holdCard(0);
  launch();
  await reminderIs('It may be your turn', 1);
  const [notification] = notifee.createTriggerNotification.mock.lastCall;
  screen.unmount();
  await kill();
  await venue('next', 1);

  registerAlertTasks();
  const [onEvent] = notifee.onForegroundEvent.mock.lastCall;
  await onEvent({type: EventType.PRESS, detail: {notification}});
  launch();
  await screen.findByText('Your turn now');
  await reminderGoes(card);
});

test('permission is asked at the first join, and a refusal is warned of on the card', async () => {
  const answer = authorizationStatus =>
    notifee.getNotificationSettings.mockResolvedValue({authorizationStatus});
  answer(AuthorizationStatus.NOT_DETERMINED);
  notifee.requestPermission.mockImplementation(async () =>
    answer(AuthorizationStatus.DENIED),
  );
  const {id} = await holdCard(4);
  await venue('asHolder', 'cancelCard', {id});
  launch();
  fireEvent.press(await screen.findByLabelText('Tickets'));
  await press('Cancelled');
  await screen.findByText('Get Queue Card');
  expect(notifee.requestPermission).not.toHaveBeenCalled();

  await press('Get Queue Card');
  await screen.findByText('Notifications are blocked on this phone');
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});
