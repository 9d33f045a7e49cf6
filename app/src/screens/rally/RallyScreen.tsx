import {useRally} from '../../../data/rally/hooks';
import {useText} from '../../hooks/useText';
import type {ScreenProps} from '../../navigation/routes';
import {askToSignIn} from '../../navigation/signInGate';
import {
  Button,
  Divider,
  EmptyState,
  Pending,
  Screen,
  Scroll,
  StaleNotice,
  Text,
} from '../../ui';
import {PrizeCard} from './parts/PrizeCard';
import {StampGrid} from './parts/StampGrid';

export function RallyScreen({navigation}: ScreenProps<'Rally'>) {
  const {t} = useText();
  const {isVisitor, rally, source} = useRally();
  const total = rally?.checkpoints.length ?? 0;

  async function scan() {
    if (!isVisitor || (await askToSignIn())) {
      navigation.navigate('RallyScan');
    }
  }

  return (
    <Screen
      title={t('common.rally')}
      footer={
        total > 0 && (
          <Button icon="qrcode-scan" label={t('common.scan')} onPress={scan} />
        )
      }>
      <Scroll source={source}>
        <StaleNotice />
        {!rally && <Pending source={source} />}
        {rally && total === 0 && (
          <EmptyState icon="stamper" title={t('rally.empty')} />
        )}
        {rally && total > 0 && (
          <>
            <Text variant="heading">
              {t('rally.progress', {collected: rally.collected, total})}
            </Text>
            <Text variant="small" ink="quiet">
              {t('rally.lead')}
            </Text>
            <StampGrid checkpoints={rally.checkpoints} />
            {rally.prizes.length > 0 && <Divider label={t('rally.prizes')} />}
            {rally.prizes.map(prize => (
              <PrizeCard key={prize.id} prize={prize} />
            ))}
          </>
        )}
      </Scroll>
    </Screen>
  );
}
