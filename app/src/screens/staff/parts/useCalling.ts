import {comingNumbers, type QueueState} from '@companion/core';
import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {
  useCallNextMutation,
  useCallNumberMutation,
} from '../../../../data/staff/api';
import {buzz} from '../../../device/buzz';
import {useAction} from '../../../hooks/useAction';
import {useSteady} from '../../../hooks/useSteady';
import {useText} from '../../../hooks/useText';

interface Call {
  from: number;
  to: number;
  key: string;
}

/** Moves a queue on from the number shown. `covered` is for while a sheet's buttons lie over the caller's. */
export function useCalling(queue: QueueState, covered = false) {
  const {boothId: id, nowServing} = queue;
  const [coming] = comingNumbers(queue, 1);
  const steady = useSteady(`${nowServing} ${coming} ${covered}`);
  const {t} = useText();
  const [callNext] = useCallNextMutation();
  const [callNumber] = useCallNumberMutation();
  const [asked, setAsked] = useState(0);
  // Once the broadcast has shown the move, a lost reply holds nothing up.
  const arrived = asked <= nowServing;
  const {run, busy} = useAction(
    ({from: expectedNowServing, to: number, key}: Call) =>
      number === expectedNowServing + 1
        ? callNext({id, key, body: {expectedNowServing}})
        : callNumber({id, key, body: {expectedNowServing, number}}),
    {
      overlapping: true,
      onDone(_queue, {to}) {
        buzz('success');
        AccessibilityInfo.announceForAccessibility(
          `${t('queue.nowServing')} ${to}`,
        );
      },
    },
  );
  const calling = busy && !arrived ? asked : null;
  function call(to: number) {
    if (calling === null) {
      setAsked(to);
      void run({from: nowServing, to});
    }
  }
  return {call, calling, coming, steady};
}
