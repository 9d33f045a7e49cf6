import {useText} from '../../../hooks/useText';
import {askToSignIn} from '../../../navigation/signInGate';
import {EmptyState, Screen, Scroll} from '../../../ui';

/** Stands in for tickets and queue cards until someone signs in. */
export function VisitorScreen() {
  const {t} = useText();
  return (
    <Screen title={t('common.tickets')}>
      <Scroll>
        <EmptyState
          icon="ticket-confirmation-outline"
          title={t('tickets.visitor')}
          hint={t('tickets.visitorHint')}
          action={{label: t('common.signIn'), onPress: askToSignIn}}
        />
      </Scroll>
    </Screen>
  );
}
