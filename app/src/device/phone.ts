import {randomUUID} from 'expo-crypto';
import {Linking} from 'react-native';
import {getSystemName, getSystemVersion} from 'react-native-device-info';

export const platformName = (): string =>
  `${getSystemName()} ${getSystemVersion()}`;

export const randomId = (): string => randomUUID();

export function openAppSettings(): void {
  void Linking.openSettings();
}
