import type {Category} from '@companion/core';
import type {Tone} from '../../../theme';
import type {IconName} from '../../../ui';

export const CATEGORY_LOOKS: Record<Category, {icon: IconName; tone: Tone}> = {
  important: {icon: 'alert-outline', tone: 'urgent'},
  queue: {icon: 'ticket-outline', tone: 'accent'},
  activity: {icon: 'gavel', tone: 'go'},
  following: {icon: 'star-outline', tone: 'gold'},
  news: {icon: 'newspaper-variant-outline', tone: 'neutral'},
};
