import {View} from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type {CameraAccess, ScannerProps} from './types';
import {useIsForeground} from './useIsForeground';

// A new array would restart the camera.
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

const STATUSES = {
  authorized: 'granted',
  'not-determined': 'undecided',
  denied: 'denied',
  restricted: 'denied',
} as const;

export function useCameraAccess(): CameraAccess {
  const {status, hasPermission, requestPermission} = useCameraPermission();
  const device = useCameraDevice('back');
  return {
    status: hasPermission && !device ? 'missing' : STATUSES[status],
    request: requestPermission,
  };
}

export function Scanner({active, onCode, style}: ScannerProps) {
  const device = useCameraDevice('back');
  const inFront = useIsForeground();
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned([code]) {
      if (code?.rawValue && active) {
        onCode(code.rawValue);
      }
    },
    // One frame failed, and the next is on its way.
    onError() {},
  });
  return device ? (
    <Camera
      style={style}
      device={device}
      // Android's default surface can be neither clipped nor faded.
      implementationMode="compatible"
      isActive={active && inFront}
      outputs={[output]}
    />
  ) : (
    <View style={style} />
  );
}
