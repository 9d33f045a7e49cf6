import {selectUserId} from '../../../data/account/slice';
import {useCatalogue} from '../../../data/catalogue/hooks';
import {useCatchUp} from '../../../data/connection/hooks';
import {useAppSelector} from '../../../store/hooks';
import {useText} from '../../hooks/useText';
import {Pending, Screen, Scroll, StaleNotice} from '../../ui';
import {ActiveCards} from '../queue/parts/ActiveCards';
import {StaffLinks} from '../staff/parts/StaffLinks';
import {EventCard} from './parts/EventCard';
import {InboxButton} from './parts/InboxButton';
import {MiniApps} from './parts/MiniApps';
import {News} from './parts/News';

export function HomeScreen() {
  const {t} = useText();
  const source = useCatchUp();
  const catalogue = useCatalogue();
  const userId = useAppSelector(selectUserId);
  return (
    <Screen title={t('common.home')} action={userId && <InboxButton />}>
      <Scroll source={source}>
        <StaleNotice />
        {catalogue ? (
          <>
            <ActiveCards />
            <EventCard catalogue={catalogue} />
            <StaffLinks />
            <MiniApps />
            <News />
          </>
        ) : (
          <Pending source={source} />
        )}
      </Scroll>
    </Screen>
  );
}
