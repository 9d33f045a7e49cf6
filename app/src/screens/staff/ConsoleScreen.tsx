import {useFocusEffect} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStaffedBooths} from '../../../data/staff/hooks';
import {keepAwake} from '../../device/awake';
import {useText} from '../../hooks/useText';
import type {ScreenProps} from '../../navigation/routes';
import {Screen} from '../../ui';
import {BoothConsole} from './parts/BoothConsole';
import {BoothSwitcher} from './parts/BoothSwitcher';
import {NoGrant} from './parts/NoGrant';
import {useJoinBuzz} from './parts/useJoinBuzz';

export function ConsoleScreen({route, navigation}: ScreenProps<'Console'>) {
  const {t} = useText();
  const boothIds = useStaffedBooths();
  const boothId = route.params?.boothId ?? boothIds[0];
  useFocusEffect(keepAwake);
  useJoinBuzz(boothId);

  // Once pinned, a withdrawn grant cannot slip another booth's Next under the thumb.
  useEffect(() => navigation.setParams({boothId}), [navigation, boothId]);

  const switcher = (
    <BoothSwitcher
      boothIds={boothIds}
      chosen={boothId}
      onChoose={id => navigation.setParams({boothId: id})}
    />
  );
  return boothId && boothIds.includes(boothId) ? (
    <BoothConsole key={boothId} boothId={boothId} switcher={switcher} />
  ) : (
    <Screen title={t('common.boothConsole')}>
      {switcher}
      <NoGrant title={t('console.noGrant')} />
    </Screen>
  );
}
