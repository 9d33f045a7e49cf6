import type {QueueCard} from '@companion/core';
import {useState} from 'react';
import {useCancelCardMutation} from '../../../../data/queue/api';
import {useAction} from '../../../hooks/useAction';
import {useText} from '../../../hooks/useText';
import {Button, Sheet, Strip, type TouchableProps} from '../../../ui';
import {Figures} from './Figures';

interface Props extends Pick<TouchableProps, 'style'> {
  card: QueueCard;
}

export function CancelButton({card: {id, number, queue}, style}: Props) {
  const {t} = useText();
  const [asking, setAsking] = useState(false);
  const [cancelCard] = useCancelCardMutation();
  const {run, busy} = useAction(cancelCard);

  function confirm() {
    setAsking(false);
    void run({id});
  }

  return (
    <>
      <Button
        kind="outlined"
        label={t('common.cancel')}
        busy={busy}
        onPress={() => setAsking(true)}
        style={style}
      />
      {asking && (
        <Sheet
          title={t('card.cancelTitle', {number})}
          closeLabel={t('card.keep')}
          onClose={() => setAsking(false)}
          confirm={{label: t('card.cancel'), tone: 'urgent', onPress: confirm}}>
          <Figures queue={queue} number={number} />
          <Strip text={t('card.cancelWarning')} />
        </Sheet>
      )}
    </>
  );
}
