import {useRally} from '../../../data/rally/hooks';
import {useBrightScreen} from '../../hooks/useBrightScreen';
import {useText} from '../../hooks/useText';
import type {ScreenProps} from '../../navigation/routes';
import {
  EmptyState,
  MissingScreen,
  Pass,
  PassCode,
  Screen,
  Scroll,
  StaleNotice,
  Text,
  VisitorScreen,
} from '../../ui';

const QR_SIZE = 240;

export function PrizeClaimScreen({route}: ScreenProps<'PrizeClaim'>) {
  const {t, local} = useText();
  const {isVisitor, rally, source} = useRally();
  const prize = rally?.prizes.find(({id}) => id === route.params.prizeId);
  useBrightScreen(prize?.stage === 'issued');
  if (isVisitor) {
    return <VisitorScreen of="rally" />;
  }
  if (!prize?.claim) {
    return <MissingScreen loaded={rally !== null} source={source} />;
  }
  const name = local(prize.name);
  return (
    <Screen title={t('rally.claimTitle')}>
      <Scroll source={source}>
        <StaleNotice />
        {prize.stage === 'redeemed' ? (
          <EmptyState
            icon="check-circle-outline"
            title={t('rally.redeemed')}
            hint={name}
          />
        ) : (
          <Pass
            title={t('rally.issued')}
            icon="gift-outline"
            tone="gold"
            stub={
              <>
                <PassCode
                  value={prize.claim.code}
                  size={QR_SIZE}
                  label={t('rally.code')}
                />
                <Text variant="small" centred>
                  {t('rally.showToStaff')}
                </Text>
              </>
            }>
            <Text variant="sheetTitle" centred>
              {name}
            </Text>
          </Pass>
        )}
      </Scroll>
    </Screen>
  );
}
