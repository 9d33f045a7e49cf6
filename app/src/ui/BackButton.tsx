import {useNavigation} from '@react-navigation/native';
import {useText} from '../hooks/useText';
import {RoundButton} from './RoundButton';

export function BackButton() {
  const navigation = useNavigation();
  return (
    <RoundButton
      icon="chevron-left"
      label={useText().t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
