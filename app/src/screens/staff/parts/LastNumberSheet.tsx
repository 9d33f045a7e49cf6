import type {QueueState} from '@companion/core';
import {useConfigureQueueMutation} from '../../../../data/staff/api';
import {useAction} from '../../../hooks/useAction';
import {useSteady} from '../../../hooks/useSteady';
import {useText} from '../../../hooks/useText';
import {Button, Sheet, Text, TextField} from '../../../ui';
import {SheetFailure} from './SheetFailure';
import {useNumberField} from './useNumberField';

interface Props {
  queue: QueueState;
  onClose(): void;
}

export function LastNumberSheet({queue, onClose}: Props) {
  const {t} = useText();
  const [configureQueue] = useConfigureQueueMutation();
  const configure = useAction(configureQueue, {inline: true, onDone: onClose});
  const save = (lastNumber: number | null) =>
    configure.run({id: queue.boothId, body: {lastNumber}});
  // A double tap that opens this sheet must not also remove the limit.
  const steady = useSteady(String(queue.lastNumber));
  const issued = {number: queue.lastIssued};
  const field = useNumberField({
    initial: queue.lastNumber,
    check: number =>
      number < queue.lastIssued ? t('consoleControls.tooLow', issued) : null,
    onEdit: configure.forgetFailure,
    onSubmit: save,
  });
  return (
    <Sheet
      title={t('consoleControls.limitedStock')}
      onClose={onClose}
      confirm={{
        label: t('consoleControls.save'),
        busy: configure.busy,
        onPress: field.onSubmitEditing,
      }}>
      <Text ink="quiet">{t('consoleControls.lastNumberHint', issued)}</Text>
      <TextField
        label={t('consoleControls.lastNumber')}
        selectTextOnFocus
        {...field}
      />
      <SheetFailure of={configure} />
      {queue.lastNumber !== null && (
        <Button
          kind="plain"
          label={t('consoleControls.removeLimit')}
          disabled={!steady}
          onPress={() => save(null)}
        />
      )}
    </Sheet>
  );
}
