import {selectUserId} from '../../../../data/account/slice';
import {useCatchUp} from '../../../../data/connection/hooks';
import {useAppSelector} from '../../../../store/hooks';
import {useText} from '../../../hooks/useText';
import {askToSignIn} from '../../../navigation/signInGate';
import {EmptyState, Scroll, StaleNotice} from '../../../ui';

/** Stands in for a staff screen that this user, or a visitor, may not use. */
export function NoGrant({title}: {title: string}) {
  const {t} = useText();
  const signedIn = useAppSelector(selectUserId) !== undefined;
  return (
    <Scroll source={useCatchUp()}>
      <StaleNotice />
      {signedIn ? (
        <EmptyState
          icon="account-lock-outline"
          title={title}
          hint={t('console.askOrganiser')}
        />
      ) : (
        <EmptyState
          icon="account-lock-outline"
          title={t('console.signInAsStaff')}
          action={{label: t('common.signIn'), onPress: askToSignIn}}
        />
      )}
    </Scroll>
  );
}
