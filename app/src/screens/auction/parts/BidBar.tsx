import type {AuctionLot} from '@companion/core';
import {useLotStatus} from '../../../../data/auction/hooks';
import {useText} from '../../../hooks/useText';
import {Strip} from '../../../ui';
import {BidForm} from './BidForm';
import {ClockLine} from './Lines';

/** What a bidder must still see with the keyboard open: the clock, the minimum and the field. */
export function BidBar({lot}: {lot: AuctionLot}) {
  const {t} = useText();
  const status = useLotStatus(lot);
  return (
    <>
      {status === 'scheduled' && (
        <ClockLine label={t('auction.startsIn')} until={lot.startsAt} />
      )}
      {status === 'live' && (
        <ClockLine label={t('auction.endsIn')} until={lot.endsAt} />
      )}
      {status === 'closed' && (
        <Strip tone="neutral" icon="gavel" text={t('failures.lot_not_live')} />
      )}
      <BidForm lot={lot} isLive={status === 'live'} />
    </>
  );
}
