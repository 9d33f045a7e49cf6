import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import {useMemo} from 'react';
import {selectUserId} from '../../../../data/account/slice';
import {useCatalogue} from '../../../../data/catalogue/hooks';
import {useAppSelector} from '../../../../store/hooks';
import {useText} from '../../../hooks/useText';
import {askToSignIn} from '../../../navigation/signInGate';
import {Chip, ChipRow} from '../../../ui';
import type {Filters} from './useFoundCircles';

/** Rarer tags are found by typing them. */
const MOST_TAGS = 20;

interface Props {
  filters: Filters;
  onChange(change: Filters): void;
}

export function FilterChips({
  filters: {favouritesOnly = false, queueOpen = false, tag},
  onChange,
}: Props) {
  const {t} = useText();
  const userId = useAppSelector(selectUserId);
  const circles = useCatalogue()?.circles;
  const tags = useMemo(
    () =>
      sortBy(
        Object.entries(countBy(circles?.flatMap(circle => circle.tags))),
        ([, count]) => -count,
      )
        .slice(0, MOST_TAGS)
        .map(([name]) => name),
    [circles],
  );

  async function toggleFavourites() {
    if (favouritesOnly || userId || (await askToSignIn())) {
      onChange({favouritesOnly: !favouritesOnly});
    }
  }

  return (
    <ChipRow>
      <Chip
        icon="star-outline"
        label={t('circles.favouritesOnly')}
        active={favouritesOnly}
        onPress={toggleFavourites}
      />
      <Chip
        icon="ticket-outline"
        label={t('circles.queueOpen')}
        active={queueOpen}
        onPress={() => onChange({queueOpen: !queueOpen})}
      />
      {tags.map(name => (
        <Chip
          key={name}
          icon="tag-outline"
          label={name}
          active={name === tag}
          onPress={() => onChange({tag: name === tag ? undefined : name})}
        />
      ))}
    </ChipRow>
  );
}
