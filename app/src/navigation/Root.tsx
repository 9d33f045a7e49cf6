import {useEffect} from 'react';
import {selectAdmitted, selectLocale} from '../../data/preferences/slice';
import {useAppSelector} from '../../store/hooks';
import {listen} from '../../store/listeners';
import {loadFonts} from '../device/fonts';
import {useConnection} from '../hooks/useConnection';
import {usePreferences} from '../hooks/usePreferences';
import {useWarmIndexes} from '../hooks/useWarmIndexes';
import {i18n} from '../locales';
import {FirstLaunch} from '../screens/welcome/FirstLaunch';
import {TextSize, ToastHost, TypefaceContext} from '../ui';
import {Navigation} from './Navigation';

// Not in an effect, so that the first render is already in the stored language.
listen({
  predicate: (_action, state) => selectLocale(state) !== i18n.language,
  async effect(_action, {getState}) {
    await i18n.changeLanguage(selectLocale(getState()));
  },
});

/** Apart from the screens, so that its renders are not theirs. */
function Services() {
  useConnection();
  usePreferences();
  useWarmIndexes();
  return null;
}

/** Until the age gate is passed there is no navigator to get round it, and no network call. */
export function Root() {
  const locale = useAppSelector(selectLocale);
  const admitted = useAppSelector(selectAdmitted);

  useEffect(() => {
    void loadFonts(locale);
  }, [locale]);

  return (
    <TypefaceContext value={locale}>
      {admitted && <Services />}
      <TextSize>
        {admitted ? <Navigation /> : <FirstLaunch />}
        <ToastHost />
      </TextSize>
    </TypefaceContext>
  );
}
