import type {ViewProps} from 'react-native';
import {useAppSelector} from '../../store/hooks';
import {useMoment} from '../hooks/useMoment';
import {useText} from '../hooks/useText';
import {Strip} from './Strip';
import {TextSize} from './TextSize';

/** Says that what is on screen is not live, and how old it is. Nothing while it is live. */
export function StaleNotice({style}: Pick<ViewProps, 'style'>) {
  const {t} = useText();
  const moment = useMoment();
  const lost = useAppSelector(({connection}) =>
    connection.status === 'lost' ? connection : null,
  );
  if (!lost) {
    return null;
  }
  const cause = t(
    lost.failure?.reason === 'offline'
      ? 'failures.offline'
      : 'common.reconnecting',
  );
  const age =
    lost.syncedAt === null
      ? []
      : [t('common.lastUpdated', {time: moment(lost.syncedAt)})];
  return (
    <TextSize pinned>
      <Strip
        tone="gold"
        icon="cloud-off-outline"
        text={[cause, ...age].join(' · ')}
        style={style}
      />
    </TextSize>
  );
}
