import {render, renderHook, screen} from '@testing-library/react-native';
import {useCameraDevice, useCameraPermission} from 'react-native-vision-camera';
import {moveApp, showToCamera} from '../../../jest/phone';
import {Scanner, useCameraAccess} from '../Scanner';

const filming = () => screen.UNSAFE_getByType('Camera').props.isActive;

test('reports codes only while it is active', async () => {
  const onCode = jest.fn();
  render(<Scanner active onCode={onCode} />);
  await showToCamera('CARD-1');
  await showToCamera(undefined);
  screen.rerender(<Scanner active={false} onCode={onCode} />);
  await showToCamera('CARD-2');
  expect(onCode.mock.calls).toEqual([['CARD-1']]);
  expect(filming()).toBe(false);
});

test('lets go of the camera while the user is in another app', async () => {
  render(<Scanner active onCode={() => {}} />);
  await moveApp('background');
  expect(filming()).toBe(false);
  await moveApp('active');
  expect(filming()).toBe(true);
});

test.each([
  ['not-determined', {}, 'undecided'],
  ['denied', {}, 'denied'],
  ['restricted', {}, 'denied'],
  ['authorized', {}, 'granted'],
  ['authorized', undefined, 'missing'],
])('%s with camera %p is %s', (status, device, access) => {
  useCameraPermission.mockReturnValueOnce({
    status,
    hasPermission: status === 'authorized',
  });
  useCameraDevice.mockReturnValueOnce(device);
  expect(renderHook(useCameraAccess).result.current.status).toBe(access);
});
