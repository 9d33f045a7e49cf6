import {useFocusEffect} from '@react-navigation/native';
import {useStaffedBooths} from '../../../data/staff/hooks';
import {keepAwake} from '../../device/awake';
import {useText} from '../../hooks/useText';
import type {ScreenProps} from '../../navigation/routes';
import {Screen} from '../../ui';
import {NoGrant} from './parts/NoGrant';
import {TableSign} from './parts/TableSign';

export function NowServingScreen({route}: ScreenProps<'NowServing'>) {
  const {t} = useText();
  const {boothId} = route.params;
  useFocusEffect(keepAwake);
  return useStaffedBooths().includes(boothId) ? (
    <TableSign boothId={boothId} />
  ) : (
    <Screen title={t('queue.nowServing')}>
      <NoGrant title={t('console.noGrant')} />
    </Screen>
  );
}
