import {APP_SCHEME, type InboxItem} from '@companion/core';

const TARGET_PATHS = {
  near: 'card',
  called: 'card',
  queue_ended: 'card',
  outbid: 'lot',
  announcement: 'circle',
};

export const cardLink = (cardId: string): string =>
  linkOf({kind: 'called', targetId: cardId});

/** The app link that a tap on a notification opens. */
export const linkOf = ({
  kind,
  targetId,
}: Pick<InboxItem, 'kind' | 'targetId'>): string =>
  `${APP_SCHEME}://${targetId ? `${TARGET_PATHS[kind]}/${targetId}` : 'inbox'}`;
