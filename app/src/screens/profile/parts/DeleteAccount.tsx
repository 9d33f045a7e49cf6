import {useEffect, useState} from 'react';
import {useDeleteMeMutation} from '../../../../data/account/api';
import {accountDeleted} from '../../../../data/account/session';
import {listen} from '../../../../store/listeners';
import {useAction} from '../../../hooks/useAction';
import {useText} from '../../../hooks/useText';
import {SettingsRow, Sheet, showToast, Strip, TextField} from '../../../ui';

function DeleteSheet({onClose}: {onClose(): void}) {
  const {t, explain} = useText();
  const [deleteMe] = useDeleteMeMutation();
  const {run, busy, failure} = useAction(deleteMe, {inline: true});
  const [typed, setTyped] = useState('');
  const word = t('profile.deleteWord');
  return (
    <Sheet
      title={t('profile.delete')}
      // Once it is sent, closing could not call it back, and would hide a failure.
      onClose={() => busy || onClose()}
      confirm={{
        label: t('profile.delete'),
        tone: 'urgent',
        busy,
        disabled: typed.normalize('NFKC').trim().toUpperCase() !== word,
        onPress: () => run({}),
      }}>
      <Strip text={t('profile.deleteWarning')} />
      <TextField
        label={t('profile.deletePrompt', {word})}
        value={typed}
        onChangeText={setTyped}
        maxLength={20}
        error={failure && explain(failure)}
      />
    </Sheet>
  );
}

export function DeleteAccountRow() {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <SettingsRow
        icon="trash-can-outline"
        tone="urgent"
        title={useText().t('profile.delete')}
        onPress={() => setAsking(true)}
      />
      {asking && <DeleteSheet onClose={() => setAsking(false)} />}
    </>
  );
}

/** For the screen, since the row goes with the account. */
export function useDeletionToast() {
  const {t} = useText();
  useEffect(
    () =>
      listen({
        actionCreator: accountDeleted,
        effect() {
          showToast({
            title: t('profile.deleted'),
            icon: 'check-circle-outline',
            tone: 'go',
          });
        },
      }),
    [t],
  );
}
