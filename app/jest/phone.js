/** What a test can do to the phone. */
import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

/** Holds a QR code in front of the rendered scanner. */
export async function showToCamera(rawValue) {
  const [scanner] = screen.UNSAFE_getByType('Camera').props.outputs;
  await act(async () => scanner.onBarcodeScanned([{rawValue}]));
}

/** Leaves the app ('background') or comes back to it ('active'). */
export const moveApp = state => act(async () => AppState.moveTo(state));
