import {rootNavigation} from './routes';

let waiting: ((signedIn: boolean) => void) | undefined;

/** Shows Sign In, and resolves once it has closed. */
export function askToSignIn(): Promise<boolean> {
  signInClosed(false);
  rootNavigation.navigate('SignIn');
  return new Promise(resolve => {
    waiting = resolve;
  });
}

export function signInClosed(signedIn: boolean) {
  waiting?.(signedIn);
  waiting = undefined;
}
