import {View} from 'react-native';
import {settings} from '../../../device/settings';
import {useText} from '../../../hooks/useText';
import {Sheet, Text} from '../../../ui';

const PARTS = ['kept', 'why', 'others', 'rights'] as const;

export function PrivacyNotice({onClose}: {onClose(): void}) {
  const {t} = useText();
  return (
    <Sheet title={t('privacy.notice')} onClose={onClose}>
      {PARTS.map(part => (
        <View key={part}>
          <Text variant="strong" role="heading">
            {t(`privacy.${part}Title`)}
          </Text>
          <Text variant="small" ink="quiet">
            {t(`privacy.${part}`)}
          </Text>
        </View>
      ))}
      {settings.privacyContact ? (
        <Text variant="small" selectable>
          {t('privacy.contact', {contact: settings.privacyContact})}
        </Text>
      ) : null}
    </Sheet>
  );
}
