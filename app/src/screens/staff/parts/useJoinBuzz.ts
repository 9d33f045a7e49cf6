import {queueLength} from '@companion/core';
import {useEffect} from 'react';
import {selectBooth} from '../../../../data/catalogue/slice';
import {selectQueue} from '../../../../data/queue/queuesSlice';
import {selectStaffedBooths} from '../../../../data/staff/hooks';
import {listen} from '../../../../store/listeners';
import {buzz} from '../../../device/buzz';
import {useText} from '../../../hooks/useText';
import {showToast} from '../../../ui';

/** Buzzes when one of the user's empty lines gets someone, naming the booth unless it is on show. */
export function useJoinBuzz(shownBoothId: string | undefined) {
  const {t} = useText();
  useEffect(
    () =>
      listen({
        predicate: (_action, state, before) => state.queues !== before.queues,
        effect(_action, {getState, getOriginalState}) {
          for (const id of selectStaffedBooths(getState())) {
            const before = selectQueue(getOriginalState(), id);
            const now = selectQueue(getState(), id);
            if (before && now && !queueLength(before) && queueLength(now)) {
              buzz('alert');
              if (id !== shownBoothId) {
                const code = selectBooth(getState(), id)?.code ?? '';
                showToast({
                  title: t('console.joined', {code}),
                  icon: 'account-plus-outline',
                  tone: 'accent',
                });
              }
            }
          }
        },
      }),
    [shownBoothId, t],
  );
}
