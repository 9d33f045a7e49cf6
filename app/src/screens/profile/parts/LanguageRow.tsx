import {useState} from 'react';
import {localeChosen} from '../../../../data/preferences/slice';
import {useAppDispatch} from '../../../../store/hooks';
import {useText} from '../../../hooks/useText';
import {LANGUAGE_NAMES} from '../../../locales';
import {LanguageList, SettingsRow, Sheet} from '../../../ui';

export function LanguageRow() {
  const {t, locale} = useText();
  const dispatch = useAppDispatch();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <SettingsRow
        icon="translate"
        title={t('profile.language')}
        subtitle={LANGUAGE_NAMES[locale]}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={t('profile.language')} onClose={() => setChoosing(false)}>
          <LanguageList
            chosen={locale}
            onChoose={chosen => {
              dispatch(localeChosen(chosen));
              setChoosing(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
