import {useRef, useState} from 'react';
import {selectUser} from '../../data/account/slice';
import {isRetryable, toFailure, type Failure} from '../../store/failure';
import {useAppStore} from '../../store/hooks';
import {randomId} from '../device/phone';
import {rootNavigation} from '../navigation/routes';
import {askToSignIn} from '../navigation/signInGate';
import {showToast, type Toast} from '../ui/toasts';
import {useText} from './useText';

interface Options<Input, Result> {
  onDone?(result: Result, input: Input): void;
  /** A way on from a refusal, offered in its toast until the user goes elsewhere. */
  remedy?(failure: Failure): Toast['action'];
  /** The caller shows `failure` and offers `retry` itself, in place of the toast. */
  inline?: boolean;
  /** Lets a tap through while an earlier one is unanswered. */
  overlapping?: boolean;
}

type Send<Input, Result> = (input: Input) => {unwrap(): Promise<Result>};

function onceMovedOn(then: () => void) {
  const stop = rootNavigation.addListener('state', () => {
    stop();
    then();
  });
}

/**
 * One thing that a user does, given a mutation hook's trigger. It asks a visitor
 * to sign in and carries on. Each tap gets a new idempotency key, which its
 * retries keep.
 */
export function useAction<Input extends {key: string}, Result>(
  send: Send<Input, Result>,
  {onDone, remedy, inline, overlapping}: Options<Input, Result> = {},
) {
  const {t, explain} = useText();
  const store = useAppStore();
  const [state, setState] = useState<{
    busy: boolean;
    failure?: Failure;
    retry?: () => void;
  }>({busy: false});
  const latest = useRef<{running: boolean; dismiss?: () => void}>({
    running: false,
  });

  async function attempt(input: Input) {
    if (latest.current.running && !overlapping) {
      return;
    }
    latest.current.dismiss?.();
    latest.current = {running: true};
    setState({busy: true});
    await send(input)
      .unwrap()
      .finally(() => {
        latest.current.running = false;
        setState({busy: false});
      })
      .then(
        result => onDone?.(result, input),
        error => fail(toFailure(error), input),
      );
  }

  function fail(failure: Failure, input: Input) {
    // A session that has just ended is explained on Sign In.
    if (!selectUser(store.getState())) {
      return;
    }
    const retry = isRetryable(failure) ? () => attempt(input) : undefined;
    setState({busy: false, failure, retry});
    if (inline) {
      return;
    }
    const wayOn = retry ? undefined : remedy?.(failure);
    const dismiss = showToast({
      title: explain(failure),
      icon: 'alert-circle-outline',
      tone: 'urgent',
      action: retry ? {label: t('common.retry'), onPress: retry} : wayOn,
    });
    latest.current.dismiss = dismiss;
    if (wayOn) {
      onceMovedOn(dismiss);
    }
  }

  /** For when the user changes their mind: a retry would send what they had before. */
  const forgetFailure = () => setState(({busy}) => ({busy}));

  async function run(input: Omit<Input, 'key'>) {
    if (selectUser(store.getState()) || (await askToSignIn())) {
      await attempt({...input, key: randomId()} as Input);
    }
  }

  return {run, forgetFailure, ...state};
}
