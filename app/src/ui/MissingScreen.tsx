import {useText} from '../hooks/useText';
import {EmptyState, Pending, type Source} from './EmptyState';
import {Screen} from './Screen';

interface Props {
  /** The list that it would be in has arrived. */
  loaded: boolean;
  source: Source;
}

/** For a link to something that the phone does not have. */
export function MissingScreen({loaded, source}: Props) {
  const {t} = useText();
  return (
    <Screen title={t('common.appName')}>
      {loaded ? (
        <EmptyState
          icon="help-circle-outline"
          title={t('failures.not_found')}
        />
      ) : (
        <Pending source={source} />
      )}
    </Screen>
  );
}
