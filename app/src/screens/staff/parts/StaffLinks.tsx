import {useNavigation} from '@react-navigation/native';
import {selectUser} from '../../../../data/account/slice';
import {useStaffedBooths} from '../../../../data/staff/hooks';
import {useAppSelector} from '../../../../store/hooks';
import {useText} from '../../../hooks/useText';
import {Divider, SettingsRow} from '../../../ui';

/** The way to the staff screens that this user may use, if any. */
export function StaffLinks() {
  const {t} = useText();
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const boothIds = useStaffedBooths();
  return user?.role === 'staff' ? (
    <>
      <Divider label={t('home.staff')} />
      {boothIds.length > 0 && (
        <SettingsRow
          icon="bullhorn-outline"
          tone="go"
          title={t('common.boothConsole')}
          onPress={() => navigation.navigate('Console')}
        />
      )}
      <SettingsRow
        icon="qrcode-scan"
        tone="go"
        title={t('common.staffScan')}
        onPress={() => navigation.navigate('StaffScan')}
      />
    </>
  ) : null;
}
