import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, BackHandler, Platform} from 'react-native';
import Svg from 'react-native-svg';
import {wholeApp} from '../../../../jest/wholeApp';
import {rootNavigation} from '../../../navigation/routes';
import {VenueMap} from '../parts/VenueMap';

const SCREEN = {width: 390, height: 844};
const {holdCard, launch} = wholeApp();

const backHandlers = new Set();
jest
  .spyOn(BackHandler, 'addEventListener')
  .mockImplementation((_event, handler) => {
    backHandlers.add(handler);
    return {remove: () => backHandlers.delete(handler)};
  });

/** Android asks the newest handler first. */
const pressBack = () =>
  act(async () => [...backHandlers].reverse().some(handler => handler()));
const press = async label =>
  fireEvent.press(await screen.findByLabelText(label));
const goes = label =>
  waitFor(() => expect(screen.queryAllByLabelText(label).length).toBe(0));

async function showOnMap(code) {
  await holdCard(5);
  launch();
  await screen.findByLabelText(/^Your card, number/);
  await act(async () => rootNavigation.navigate('BoothMap', {code}));
  await screen.findByLabelText('Legend');
  const [frame, top] = screen
    .UNSAFE_getByType(VenueMap)
    .findAll(({type, props}) => type === 'View' && props.onLayout);
  fireEvent(frame, 'layout', {nativeEvent: {layout: SCREEN}});
  fireEvent(top, 'layout', {nativeEvent: {layout: {...SCREEN, height: 112}}});
  await screen.findByLabelText(`Selected, Booth ${code}`);
}

test('close up, the Svg stays near the size of the screen, and a screen reader is taken to the sheet', async () => {
  await showOnMap('A-01');
  const {width, height} = screen.UNSAFE_getByType(Svg).props;
  expect(width * height).toBeLessThan(2 * SCREEN.width * SCREEN.height);
  expect(AccessibilityInfo.sendAccessibilityEvent.mock.lastCall[1]).toBe(
    'focus',
  );
});

test("Android's Back closes search, the route and the sheet before it leaves the map", async () => {
  await showOnMap('K-08');
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  await press('Search the map');
  await screen.findByLabelText('First aid');
  await pressBack();
  await goes('First aid');

  await press('Route');
  await screen.findByLabelText('Next step');
  await pressBack();
  await screen.findByLabelText('Route');
  await pressBack();
  await goes('Selected, Booth K-08');
  expect(rootNavigation.getCurrentRoute().name).toBe('BoothMap');

  await pressBack();
  await waitFor(() =>
    expect(rootNavigation.getCurrentRoute().name).toBe('Home'),
  );
  system.restore();
});
