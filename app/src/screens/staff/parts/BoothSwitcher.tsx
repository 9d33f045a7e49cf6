import {queueLength} from '@companion/core';
import {useBooth} from '../../../../data/catalogue/hooks';
import {useQueue} from '../../../../data/queue/hooks';
import {useText} from '../../../hooks/useText';
import {Chip, ChipRow} from '../../../ui';

interface Choice {
  chosen: string | undefined;
  onChoose(boothId: string): void;
}

function BoothChip({id, chosen, onChoose}: Choice & {id: string}) {
  const {t} = useText();
  const queue = useQueue(id);
  const code = useBooth(id)?.code ?? '…';
  const people = queue ? queueLength(queue) : 0;
  return (
    <Chip
      role="radio"
      icon="store-outline"
      label={people > 0 ? `${code} · ${t('console.waiting', {people})}` : code}
      active={id === chosen}
      onPress={() => onChoose(id)}
    />
  );
}

/** Nothing, unless there is another booth to switch to. */
export function BoothSwitcher({
  boothIds,
  ...choice
}: Choice & {boothIds: string[]}) {
  return boothIds.some(id => id !== choice.chosen) ? (
    <ChipRow>
      {boothIds.map(id => (
        <BoothChip key={id} id={id} {...choice} />
      ))}
    </ChipRow>
  ) : null;
}
