import type {CardStatus} from '@companion/core';
import type {Tone} from '../../../theme';
import type {IconName} from '../../../ui';

export const STATUS_LOOKS: Record<CardStatus, {icon: IconName; tone: Tone}> = {
  waiting: {icon: 'timer-sand', tone: 'accent'},
  near: {icon: 'walk', tone: 'urgent'},
  called: {icon: 'bell-ring', tone: 'go'},
  served: {icon: 'check-circle', tone: 'go'},
  cancelled: {icon: 'close-circle-outline', tone: 'neutral'},
  noshow: {icon: 'clock-alert-outline', tone: 'urgent'},
};
