import {NavigationContainer} from '@react-navigation/native';
import {render, screen} from '@testing-library/react-native';
import {showToCamera} from '../../../jest/phone';
import '../../locales';
import {Viewfinder} from '../Viewfinder';

test('reads each of two codes in one view once, until it has been away', async () => {
  jest.useFakeTimers();
  const onCode = jest.fn();
  render(<Viewfinder onCode={onCode} />, {wrapper: NavigationContainer});
  for (const code of ['A', 'B', 'A', 'B', 'A', 'B', 'B', 'B', 'A']) {
    await showToCamera(code);
    jest.advanceTimersByTime(1000);
  }
  expect(onCode.mock.calls.flat()).toEqual(['A', 'B', 'A']);
  jest.useRealTimers();
});

test('a code that came while it was paused is read afterwards', async () => {
  const onCode = jest.fn();
  render(<Viewfinder onCode={onCode} paused />, {wrapper: NavigationContainer});
  await showToCamera('A');
  expect(onCode).not.toHaveBeenCalled();
  screen.rerender(<Viewfinder onCode={onCode} />);
  await showToCamera('A');
  expect(onCode.mock.calls).toEqual([['A']]);
});
