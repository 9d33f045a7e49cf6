// Runs twice: with Android's own modules, and with iOS's.
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {App} from '../App';
import {wholeApp} from '../jest/wholeApp';
import {oidc} from '../src/device/oidc';
import {linking, openLink} from '../src/navigation/links';
import {rootNavigation} from '../src/navigation/routes';

const {venue} = wholeApp();

/** What to press on a screen of the tour, to reach all that it can open. */
const FURTHER = {
  map: [
    'Legend',
    'Close',
    'Where are you?',
    'Cancel',
    'Search the map',
    'Back',
  ],
  route: ['Route'],
  waiting: ['Cancel'],
  profile: [/^Language/, 'Close', 'Privacy notice', 'Close', 'Delete Account'],
  rally: ['Scan'],
  lot: ['View the artwork'],
  console: [/^Serve by/, 'Cancel', /^Last number/, 'Cancel', /^End queue/i],
};

/** The booth sheet asks for a native view, which Jest does not have. */
const NO_NATIVE_VIEW = "Couldn't find the scrollable node handle id!";

const styleOf = view => StyleSheet.flatten(view.props.style);
const seen = new Set();
const measured = new WeakSet();
const routeName = () => rootNavigation.getCurrentRoute().name;

/** A browser shows these; a phone reports an error. */
const bareStrings = node =>
  node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(child =>
        typeof child === 'string' ? child : bareStrings(child),
      );

/** The map, an artwork and the table sign draw nothing until they have a size. */
async function layOut() {
  const views = screen.UNSAFE_root.findAll(
    view => view.type === 'View' && view.props.onLayout && !measured.has(view),
  );
  await act(async () =>
    views.forEach(view => {
      const fills = styleOf(view)?.flex === 1;
      measured.add(view);
      view.props.onLayout({
        persist() {},
        nativeEvent: {
          layout: {x: 0, y: 0, width: 390, height: fills ? 844 : 100},
        },
      });
    }),
  );
  if (views.length > 0) {
    await layOut();
  }
}

async function look() {
  await layOut();
  expect(bareStrings(screen.toJSON())).toEqual([]);
  if (rootNavigation.isReady()) {
    seen.add(routeName());
  }
}

/** The console takes none just after its controls have moved. */
const takesTouches = view =>
  !view ||
  (styleOf(view)?.pointerEvents !== 'none' && takesTouches(view.parent));

async function press(...names) {
  for (const name of names) {
    const button = (await screen.findAllByRole(/button|checkbox/, {name})).at(
      -1,
    );
    await waitFor(() => expect(takesTouches(button)).toBe(true));
    await act(async () => fireEvent.press(button));
    await look();
  }
}

async function visit(path) {
  await act(async () =>
    rootNavigation.navigate('Tabs', undefined, {pop: true}),
  );
  await act(async () => openLink(path));
  await waitFor(() =>
    expect(screen.queryAllByLabelText(/^Loading/).length).toBe(0),
  );
  await look();
}

test('every screen and sheet opens without an error or a warning', async () => {
  const complaints = ['error', 'warn'].map(level =>
    jest.spyOn(console, level).mockImplementation(),
  );
  render(<App />);
  await press(
    'English',
    'I am 18 or older',
    'I accept the privacy notice',
    'Continue',
  );
  await waitFor(() => expect(rootNavigation.isReady()).toBe(true));

  for (const {token, screens} of (await venue('tour')).filter(
    leg => leg.token,
  )) {
    jest
      .spyOn(oidc, 'signIn')
      .mockResolvedValue({accessToken: token, expiresAt: Infinity});
    await visit('/sign-in');
    await press('Continue with event account');
    await waitFor(() => expect(routeName()).not.toBe('SignIn'));
    for (const [name, path] of Object.entries(screens)) {
      await visit(path);
      await press(...(FURTHER[name] ?? []));
    }
    await visit('/profile');
    await press('Sign Out', 'Sign Out');
  }

  const {Tabs, ...stacked} = linking.config.screens;
  expect(seen).toEqual(new Set(Object.keys({...Tabs.screens, ...stacked})));
  expect(
    complaints
      .flatMap(spy => spy.mock.calls)
      .filter(([text]) => text !== NO_NATIVE_VIEW),
  ).toEqual([]);
}, 300_000);
