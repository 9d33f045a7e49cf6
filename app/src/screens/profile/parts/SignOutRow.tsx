import {useState} from 'react';
import {signedOut} from '../../../../store/actions';
import {useAppDispatch} from '../../../../store/hooks';
import {useText} from '../../../hooks/useText';
import {SettingsRow, Sheet, Strip} from '../../../ui';

export function SignOutRow() {
  const {t} = useText();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const label = t('profile.signOut');
  return (
    <>
      <SettingsRow
        icon="logout"
        tone="neutral"
        title={label}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Sheet
          title={label}
          onClose={() => setAsking(false)}
          confirm={{
            label,
            onPress: () => dispatch(signedOut({expired: false})),
          }}>
          <Strip tone="gold" text={t('profile.signOutWarning')} />
        </Sheet>
      )}
    </>
  );
}
