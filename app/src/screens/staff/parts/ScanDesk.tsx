import {plainDigits} from '@companion/core';
import {useState} from 'react';
import {useText} from '../../../hooks/useText';
import {Button, Screen, Scroll, TextField, Viewfinder} from '../../../ui';
import {PreviousScan, ScanStatus} from './ScanStatus';
import {useScanning} from './useScanning';

export function ScanDesk({boothId}: {boothId: string | undefined}) {
  const {t} = useText();
  const [typed, setTyped] = useState('');
  const asCode = (text: string) => plainDigits(text).trim();
  const scanning = useScanning(boothId, ({reason}, code) =>
    // A code that was not found stays, for its slip to be put right.
    setTyped(text =>
      asCode(text) === code && reason !== 'unknown' ? '' : text,
    ),
  );
  const submit = () => asCode(typed) && scanning.check(asCode(typed));

  const entry = (
    <TextField
      label={t('scan.code')}
      value={typed}
      maxLength={512}
      enterKeyHint="go"
      onChangeText={text => {
        setTyped(text);
        scanning.putAside();
      }}
      onSubmitEditing={submit}
      action={
        <Button
          label={t('scan.check')}
          disabled={scanning.busy || !asCode(typed)}
          onPress={submit}
        />
      }
    />
  );

  return (
    <Screen title={t('common.staffScan')} footer={entry}>
      <Scroll>
        <ScanStatus boothId={boothId} scanning={scanning} />
        <Viewfinder onCode={scanning.check} paused={scanning.busy} />
        {scanning.previous && <PreviousScan verdict={scanning.previous} />}
      </Scroll>
    </Screen>
  );
}
