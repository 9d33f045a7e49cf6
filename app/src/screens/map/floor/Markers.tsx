import {waitMinutes} from '@companion/core';
import isEqual from 'lodash/isEqual';
import {memo} from 'react';
import {useHall} from '../../../../data/catalogue/hooks';
import {useCardAt} from '../../../../data/queue/hooks';
import {selectQueue} from '../../../../data/queue/queuesSlice';
import {useAppSelector} from '../../../../store/hooks';
import {useText} from '../../../hooks/useText';
import {STATUS_LOOKS} from '../../queue/parts/statusLooks';
import type {Marker, MarkerOf} from '../layout/markers';
import {iconOf, useSpotName} from '../parts/spotNames';
import {Anchor} from './Anchor';
import {Badge, HereDot, Pin, PIN_DROP} from './Badges';

const listed = (...parts: (string | false)[]) =>
  parts.filter(Boolean).join(', ');

function QueueMarker({
  marker: {at, spot, starred},
}: {
  marker: MarkerOf<'queue' | 'card'>;
}) {
  const {t} = useText();
  const minutes = useAppSelector(state => {
    const queue = selectQueue(state, spot.id);
    return queue ? Math.ceil(waitMinutes(queue)) : 0;
  });
  const wait = minutes ? t('common.minutes', {minutes}) : t('map.noWait');
  return (
    <Anchor
      at={at}
      label={listed(
        t('common.booth', {code: spot.code}),
        starred && t('circles.favourite'),
        t('circles.queueOpen'),
        wait,
      )}>
      <Badge tone="go" text={wait} starred={starred} />
    </Anchor>
  );
}

function CardMarker({
  marker: {at, spot, starred},
}: {
  marker: MarkerOf<'queue' | 'card'>;
}) {
  const {t} = useText();
  const card = useCardAt(spot.id);
  if (!card) {
    return null;
  }
  const {number, status} = card;
  return (
    <Anchor
      at={at}
      label={listed(
        t('common.booth', {code: spot.code}),
        starred && t('circles.favourite'),
        t('queue.yourCard', {number}),
      )}>
      <Badge
        text={t('queue.number', {number})}
        starred={starred}
        {...STATUS_LOOKS[status]}
      />
    </Anchor>
  );
}

function DoorMarker({marker: {at, hall, onward}}: {marker: MarkerOf<'door'>}) {
  const {t, local} = useText();
  const name = local(useHall(hall)?.name ?? {});
  const text = t(onward ? 'map.toHall' : 'map.from', {name});
  return (
    <Anchor at={at} label={text}>
      <Badge
        tone={onward ? 'accent' : undefined}
        icon="door-open"
        text={text}
      />
    </Anchor>
  );
}

/** Live figures are read inside each marker, so that a queue's update draws that one alone. */
export const FloorMarker = memo(function One({marker}: {marker: Marker}) {
  const {t} = useText();
  const nameOf = useSpotName();
  const {at} = marker;
  switch (marker.kind) {
    case 'queue':
      return <QueueMarker marker={marker} />;
    case 'card':
      return <CardMarker marker={marker} />;
    case 'door':
      return <DoorMarker marker={marker} />;
    case 'favourite':
      return (
        <Anchor
          at={at}
          label={listed(nameOf(marker.spot), t('circles.favourite'))}>
          <Badge tone="gold" icon="star" />
        </Anchor>
      );
    case 'cluster': {
      const {booths, queues, favourites} = marker;
      return (
        <Anchor
          at={at}
          label={listed(
            queues > 0 && t('map.openQueues', {queues}),
            favourites > 0 && t('map.favourites', {favourites}),
          )}>
          <Badge
            grouped
            tone={queues ? 'go' : undefined}
            text={`${booths.length}`}
            starred={favourites > 0}
          />
        </Anchor>
      );
    }
    case 'place': {
      const name = nameOf(marker.spot);
      return (
        <Anchor at={at} label={name}>
          <Badge
            icon={iconOf(marker.spot)}
            text={marker.named ? name : undefined}
          />
        </Anchor>
      );
    }
    case 'here':
      return (
        <Anchor at={at} label={listed(t('map.start'), nameOf(marker.spot))}>
          <HereDot />
        </Anchor>
      );
    case 'pin':
      return (
        <Anchor
          at={at}
          lift={PIN_DROP}
          label={listed(t('map.selected'), nameOf(marker.spot))}>
          <Pin />
        </Anchor>
      );
  }
}, isEqual);
