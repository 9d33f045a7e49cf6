import {CATEGORIES} from '@companion/core';
import {selectUser} from '../../../data/account/slice';
import {useCatchUp} from '../../../data/connection/hooks';
import {useAppSelector} from '../../../store/hooks';
import {useText} from '../../hooks/useText';
import {Divider, Screen, Scroll, StaleNotice} from '../../ui';
import {AlertsDeniedBanner} from '../queue/parts/AlertsDeniedBanner';
import {StaffLinks} from '../staff/parts/StaffLinks';
import {AnalyticsSwitch} from '../welcome/parts/AnalyticsSwitch';
import {CategorySwitch} from './parts/CategorySwitch';
import {DeleteAccountRow, useDeletionToast} from './parts/DeleteAccount';
import {Identity, SignInCard} from './parts/Identity';
import {LanguageRow} from './parts/LanguageRow';
import {ExportRow, NoticeRow} from './parts/PrivacyRows';
import {SignOutRow} from './parts/SignOutRow';
import {TestAlertRow} from './parts/TestAlertRow';

export function ProfileScreen() {
  const {t} = useText();
  const user = useAppSelector(selectUser);
  useDeletionToast();
  return (
    <Screen title={t('common.profile')}>
      <Scroll source={useCatchUp()}>
        <StaleNotice />
        {user ? <Identity user={user} /> : <SignInCard />}
        <LanguageRow />
        <StaffLinks />
        {user && (
          <>
            <Divider label={t('common.inbox')} />
            <AlertsDeniedBanner />
            {CATEGORIES.map(category => (
              <CategorySwitch
                key={category}
                category={category}
                on={user.notificationPrefs[category]}
              />
            ))}
            <TestAlertRow />
          </>
        )}
        <Divider label={t('profile.privacy')} />
        <NoticeRow />
        <AnalyticsSwitch />
        {user && (
          <>
            <ExportRow />
            <Divider label={t('profile.account')} />
            <SignOutRow />
            <DeleteAccountRow />
          </>
        )}
      </Scroll>
    </Screen>
  );
}
