import type {BoothConsole} from '@companion/core';
import {View} from 'react-native';
import {useServeNumberMutation} from '../../../../data/staff/api';
import {buzz} from '../../../device/buzz';
import {useAction} from '../../../hooks/useAction';
import {useText} from '../../../hooks/useText';
import {Chip, Row, Sheet, showToast, Text, TextField} from '../../../ui';
import {SheetFailure} from './SheetFailure';
import {useNumberField} from './useNumberField';
import {useUnserved} from './useUnserved';

interface Props {
  queue: BoothConsole;
  onClose(): void;
}

export function ServeSheet({queue, onClose}: Props) {
  const {t} = useText();
  const {noShows} = useUnserved(queue);
  const [serveNumber] = useServeNumberMutation();
  const serve = useAction(serveNumber, {
    inline: true,
    onDone(_queue, {body}) {
      buzz('success');
      showToast({
        title: t('consoleControls.served', body),
        icon: 'check-circle-outline',
        tone: 'go',
      });
      onClose();
    },
  });
  const field = useNumberField({
    onEdit: serve.forgetFailure,
    onSubmit: number => serve.run({id: queue.boothId, body: {number}}),
  });
  return (
    <Sheet
      title={t('consoleControls.serveByNumber')}
      onClose={onClose}
      confirm={{
        label: t('console.serve'),
        tone: 'go',
        busy: serve.busy,
        onPress: field.onSubmitEditing,
      }}>
      <Text ink="quiet">{t('consoleControls.serveHint')}</Text>
      <TextField label={t('consoleControls.cardNumber')} {...field} />
      <SheetFailure of={serve} />
      {noShows.length > 0 && (
        <View>
          <Text variant="label" ink="quiet">
            {t('consoleControls.noShows')}
          </Text>
          <Row wrap gap="xs">
            {noShows.map(({number}) => (
              <Chip
                key={number}
                role="radio"
                label={t('queue.number', {number})}
                active={field.value === String(number)}
                onPress={() => field.onChangeText(String(number))}
              />
            ))}
          </Row>
        </View>
      )}
    </Sheet>
  );
}
