import type {QueueState} from '@companion/core';
import {useConfigureQueueMutation} from '../../../../data/staff/api';
import {useAction} from '../../../hooks/useAction';
import {useText} from '../../../hooks/useText';
import {SettingsRow, SwitchRow} from '../../../ui';

export type SheetName = 'serve' | 'lastNumber' | 'end';

interface Props {
  queue: QueueState;
  onOpen(sheet: SheetName): void;
}

export function QueueControls({queue, onOpen}: Props) {
  const {t} = useText();
  const [configureQueue] = useConfigureQueueMutation();
  const {run, busy} = useAction(configureQueue);
  const {boothId, queueOpen, lastNumber, lastIssued} = queue;
  return (
    <>
      <SwitchRow
        icon={queueOpen ? 'lock-open-variant-outline' : 'lock-outline'}
        tone={queueOpen ? 'go' : 'neutral'}
        title={t('consoleControls.open')}
        aria-label={t('consoleControls.open')}
        subtitle={t(
          queueOpen ? 'consoleControls.isOpen' : 'consoleControls.isClosed',
        )}
        value={queueOpen}
        busy={busy}
        onChange={open => run({id: boothId, body: {open}})}
      />
      <SettingsRow
        icon="dialpad"
        title={t('consoleControls.serveByNumber')}
        onPress={() => onOpen('serve')}
      />
      <SettingsRow
        icon="package-variant"
        title={t('consoleControls.lastNumber')}
        subtitle={
          lastNumber === null
            ? t('consoleControls.noLimit')
            : t('consoleControls.cardsLeft', {
                number: lastNumber,
                left: Math.max(0, lastNumber - lastIssued),
              })
        }
        onPress={() => onOpen('lastNumber')}
      />
      <SettingsRow
        icon="stop-circle-outline"
        tone="urgent"
        title={t('consoleControls.end')}
        onPress={() => onOpen('end')}
      />
    </>
  );
}
