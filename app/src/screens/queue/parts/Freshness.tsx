import {
  selectIsLive,
  selectStaleSince,
} from '../../../../data/connection/slice';
import {useAppSelector} from '../../../../store/hooks';
import {useMoment} from '../../../hooks/useMoment';
import {useText} from '../../../hooks/useText';
import {Icon, Row, Text, type Ink} from '../../../ui';

/** Says that the figures beside it are live, or when they last were. */
export function Freshness({ink}: {ink?: Ink}) {
  const {t} = useText();
  const moment = useMoment();
  const isLive = useAppSelector(selectIsLive);
  const staleSince = useAppSelector(selectStaleSince);
  const tint = ink ?? (isLive ? 'quiet' : 'gold');
  return isLive || staleSince ? (
    <Row gap="xs">
      <Icon
        name={isLive ? 'access-point' : 'cloud-off-outline'}
        size={16}
        ink={tint}
      />
      <Text variant="caption" ink={tint} maxFontSizeMultiplier={1.3}>
        {staleSince
          ? t('queue.asOf', {time: moment(staleSince)})
          : t('queue.live')}
      </Text>
    </Row>
  ) : null;
}
