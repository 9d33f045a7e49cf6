import {parseRallyCode} from '@companion/core';
import {useEffect} from 'react';
import {useCollectStampMutation} from '../../../data/rally/api';
import {selectRally} from '../../../data/rally/slice';
import {failure as failed} from '../../../store/failure';
import {useAppStore} from '../../../store/hooks';
import {buzz} from '../../device/buzz';
import {useAction} from '../../hooks/useAction';
import {useText} from '../../hooks/useText';
import type {ScreenProps} from '../../navigation/routes';
import {Button, Screen, Scroll, showToast, Strip, Viewfinder} from '../../ui';

export function RallyScanScreen({navigation}: ScreenProps<'RallyScan'>) {
  const {t, local, explain} = useText();
  const store = useAppStore();
  const [collectStamp] = useCollectStampMutation();

  function celebrate() {
    const rally = selectRally(store.getState());
    const unlocked = rally?.prizes
      .filter(
        prize =>
          prize.stage === 'unlocked' && prize.requiredCount === rally.collected,
      )
      .map(prize => t('rally.unlockedPrize', {name: local(prize.name)}));
    buzz('success');
    showToast({
      title: t('rally.stamped'),
      body: unlocked?.join('\n'),
      icon: 'paw',
      tone: 'go',
    });
    if (navigation.isFocused()) {
      navigation.popTo('Rally');
    }
  }

  const {run, busy, failure, retry} = useAction(
    // Whatever else the camera reads stays on the phone.
    (scan: Parameters<typeof collectStamp>[0]) =>
      parseRallyCode(scan.body.code)
        ? collectStamp(scan)
        : {unwrap: () => Promise.reject(failed('invalid_checkpoint'))},
    {inline: true, onDone: celebrate},
  );

  useEffect(() => {
    if (failure) {
      buzz('failure');
    }
  }, [failure]);

  return (
    <Screen title={t('common.scan')}>
      <Scroll>
        <Viewfinder paused={busy} onCode={code => run({body: {code}})} />
        {failure ? (
          <Strip role="alert" text={explain(failure)} />
        ) : (
          <Strip tone="neutral" icon="qrcode-scan" text={t('rally.lead')} />
        )}
        {(busy || retry) && (
          <Button
            kind="outlined"
            label={t(busy ? 'rally.checking' : 'common.retry')}
            busy={busy}
            onPress={retry}
          />
        )}
      </Scroll>
    </Screen>
  );
}
