import {useEffect, useState} from 'react';
import {signIn} from '../../../data/account/session';
import {selectUserId} from '../../../data/account/slice';
import {useAppSelector, useAppStore} from '../../../store/hooks';
import {oidc} from '../../device/oidc';
import {useText} from '../../hooks/useText';
import type {ScreenProps} from '../../navigation/routes';
import {signInClosed} from '../../navigation/signInGate';
import {Button, EmptyState, Screen, Scroll, StaleNotice, Strip} from '../../ui';

export function SignInScreen({navigation, route}: ScreenProps<'SignIn'>) {
  const {t} = useText();
  const store = useAppStore();
  const signedIn = useAppSelector(selectUserId) !== undefined;
  const [stage, setStage] = useState<'ready' | 'busy' | 'failed' | 'ended'>(
    route.params?.failed ? 'failed' : 'ready',
  );
  const finished = signedIn || stage === 'ended';

  useEffect(() => {
    oidc.prepare();
    return () => signInClosed(selectUserId(store.getState()) !== undefined);
  }, [store]);

  useEffect(() => {
    if (finished) {
      navigation.goBack();
    }
  }, [finished, navigation]);

  function start() {
    setStage('busy');
    store.dispatch(signIn()).then(
      () => setStage('ended'),
      () => setStage('failed'),
    );
  }

  return (
    <Screen
      title={t('common.signIn')}
      footer={
        <>
          {stage === 'failed' && (
            <Strip role="alert" text={t('welcome.signInFailed')} />
          )}
          <Button
            label={t('welcome.signInButton')}
            busy={stage === 'busy'}
            onPress={start}
          />
        </>
      }>
      <Scroll>
        <StaleNotice />
        <EmptyState
          icon="paw"
          title={t('common.appName')}
          hint={t(
            route.params?.expired
              ? 'welcome.signInExpired'
              : 'welcome.signInLead',
          )}
        />
      </Scroll>
    </Screen>
  );
}
