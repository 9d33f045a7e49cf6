import {useText} from '../hooks/useText';
import {askToSignIn} from '../navigation/signInGate';
import {EmptyState} from './EmptyState';
import {Scroll} from './List';
import {Screen} from './Screen';

const ICONS = {
  tickets: 'ticket-confirmation-outline',
  inbox: 'bell-outline',
  rally: 'gift-outline',
} as const;

/** Stands in for a screen of the user's own things until someone signs in. */
export function VisitorScreen({of}: {of: keyof typeof ICONS}) {
  const {t} = useText();
  return (
    <Screen title={t(`common.${of}`)}>
      <Scroll>
        <EmptyState
          icon={ICONS[of]}
          title={t(`${of}.visitor`)}
          action={{label: t('common.signIn'), onPress: askToSignIn}}
        />
      </Scroll>
    </Screen>
  );
}
