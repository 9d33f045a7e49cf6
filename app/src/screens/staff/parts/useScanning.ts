import type {ScanOutcome} from '@companion/core';
import {useCallback, useEffect, useState} from 'react';
import {useScanMutation} from '../../../../data/staff/api';
import {toFailure, type Failure} from '../../../../store/failure';
import {buzz} from '../../../device/buzz';
import {useAction} from '../../../hooks/useAction';

/** Any longer, and a verdict could be taken for that of a next code which the camera failed to read. */
const VALID_SHOWN_MS = 3000;
const REFUSAL_SHOWN_MS = 6000;

export interface Verdict extends Omit<ScanOutcome, 'result'> {
  /** `not_yours` is a ticket or a prize, shown to staff without that grant. */
  result: ScanOutcome['result'] | 'not_yours';
}

/** Refusals that are about the code. A QR may hold text that no code could be, such as a contact card. */
const AS_VERDICT: Partial<Record<Failure['reason'], Verdict>> = {
  forbidden: {result: 'not_yours'},
  bad_request: {result: 'invalid', reason: 'unknown'},
};

/** Checks one code at a time. Its verdict is `current` briefly, and then `previous`. */
export function useScanning(
  boothId: string | undefined,
  onVerdict: (verdict: Verdict, code: string) => void,
) {
  const [scan] = useScanMutation();
  const [{current, previous}, setShown] = useState<{
    current?: Verdict;
    previous?: Verdict;
  }>({});
  const [inHand, setInHand] = useState('');

  const send = ({code, key}: {code: string; key: string}) => ({
    unwrap: (): Promise<Verdict> =>
      scan({body: {code, boothId}, key})
        .unwrap()
        .catch(
          error => AS_VERDICT[toFailure(error).reason] ?? Promise.reject(error),
        ),
  });

  const {run, ...action} = useAction(send, {
    inline: true,
    onDone(verdict, {code}) {
      buzz(verdict.result === 'valid' ? 'success' : 'failure');
      setShown(shown => ({...shown, current: verdict}));
      onVerdict(verdict, code);
    },
  });

  const putAside = useCallback(
    () =>
      setShown(shown => (shown.current ? {previous: shown.current} : shown)),
    [],
  );

  useEffect(() => {
    const timer = setTimeout(
      putAside,
      current?.result === 'valid' ? VALID_SHOWN_MS : REFUSAL_SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [current, putAside]);

  useEffect(() => action.failure && buzz('failure'), [action.failure]);

  function check(code: string) {
    putAside();
    if (!action.busy) {
      setInHand(code);
      void run({code});
    }
  }

  return {...action, inHand, current, previous, check, putAside};
}
