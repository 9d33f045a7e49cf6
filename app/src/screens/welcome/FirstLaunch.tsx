import {useState} from 'react';
import {localeChosen} from '../../../data/preferences/slice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {useText} from '../../hooks/useText';
import {EmptyState, LanguageList, Screen} from '../../ui';
import {ConsentScreen} from './ConsentScreen';
import {Step} from './parts/Step';

export function FirstLaunch() {
  const {t} = useText();
  const dispatch = useAppDispatch();
  const {locale, age} = useAppSelector(state => state.preferences);
  const [choosing, setChoosing] = useState(locale === null);

  if (age === 'underage') {
    return (
      <Screen>
        <EmptyState icon="lock-outline" title={t('welcome.blocked')} />
      </Screen>
    );
  }
  return choosing ? (
    <Step
      number={1}
      title={t('welcome.chooseLanguage', {lng: 'th'})}
      lead={t('welcome.chooseLanguage', {lng: 'en'})}>
      <LanguageList
        chosen={locale}
        onChoose={chosen => {
          dispatch(localeChosen(chosen));
          setChoosing(false);
        }}
      />
    </Step>
  ) : (
    <ConsentScreen onBack={() => setChoosing(true)} />
  );
}
