import {useFocusEffect} from '@react-navigation/native';
import {selectUser} from '../../../data/account/slice';
import {useAppSelector} from '../../../store/hooks';
import {keepAwake} from '../../device/awake';
import {useText} from '../../hooks/useText';
import type {ScreenProps} from '../../navigation/routes';
import {Screen} from '../../ui';
import {NoGrant} from './parts/NoGrant';
import {ScanDesk} from './parts/ScanDesk';

/** Opened for a booth, it passes that booth's cards alone; otherwise those of all the user's booths. */
export function StaffScanScreen({route}: ScreenProps<'StaffScan'>) {
  const {t} = useText();
  const user = useAppSelector(selectUser);
  const boothId = route.params?.boothId;
  useFocusEffect(keepAwake);
  const granted = boothId
    ? user?.boothIds.includes(boothId)
    : user?.role === 'staff';
  return granted ? (
    <ScanDesk key={boothId} boothId={boothId} />
  ) : (
    <Screen title={t('common.staffScan')}>
      <NoGrant title={t(boothId ? 'console.noGrant' : 'scan.noGrant')} />
    </Screen>
  );
}
