import type {Booth, Circle} from '@companion/core';
import {useNavigation} from '@react-navigation/native';
import {Linking} from 'react-native';
import {
  useBoothsOf,
  useCatalogue,
  useCircle,
} from '../../../data/catalogue/hooks';
import {useCatchUp} from '../../../data/connection/hooks';
import {useText} from '../../hooks/useText';
import type {ScreenProps} from '../../navigation/routes';
import {
  Button,
  Card,
  DetailScreen,
  MissingScreen,
  Pill,
  Row,
  Section,
  SettingsRow,
  Text,
} from '../../ui';
import {JoinButton} from '../queue/parts/JoinButton';
import {BoothCard} from './parts/BoothCard';
import {FavouriteStar} from './parts/FavouriteStar';

const WEB_PREFIX = /^https?:\/\/(www\.)?/i;

function BoothActions({booth}: {booth: Booth}) {
  const navigation = useNavigation();
  return (
    <>
      <JoinButton boothId={booth.id} />
      <Button
        kind="outlined"
        icon="map-marker-path"
        label={useText().t('common.showOnMap')}
        onPress={() => navigation.navigate('BoothMap', {code: booth.code})}
      />
    </>
  );
}

function CircleDetail({circle}: {circle: Circle}) {
  const {t, local, nameOf} = useText();
  const booths = useBoothsOf(circle);
  const queued = booths.filter(booth => booth.queueEnabled);
  // With several queues, a pinned button would not show which of them it joins.
  const mainBooth = queued.length > 1 ? undefined : (queued[0] ?? booths[0]);
  const name = nameOf(circle);
  const description = local(circle.description);
  const links = circle.socialLinks.filter(link => WEB_PREFIX.test(link));
  return (
    <DetailScreen
      banner={circle.bannerUrl}
      title={name}
      source={useCatchUp()}
      action={
        <FavouriteStar circleId={circle.id} label={t('circles.favourite')} />
      }
      footer={mainBooth && <BoothActions booth={mainBooth} />}>
      {name !== circle.name && <Text ink="quiet">{circle.name}</Text>}
      <Row wrap gap="sm">
        {circle.tags.map(tag => (
          <Pill key={tag} label={tag} />
        ))}
      </Row>
      {booths.length > 0 && (
        <Section icon="storefront-outline" title={t('circles.where')}>
          {booths.map(booth => (
            <BoothCard key={booth.id} booth={booth}>
              {booth !== mainBooth && <BoothActions booth={booth} />}
            </BoothCard>
          ))}
        </Section>
      )}
      {description !== '' && (
        <Section icon="text" title={t('circles.about')}>
          <Card>
            <Text selectable>{description}</Text>
          </Card>
        </Section>
      )}
      {links.length > 0 && (
        <Section icon="link-variant" title={t('circles.links')}>
          {links.map(link => (
            <SettingsRow
              key={link}
              role="link"
              icon="open-in-new"
              title={link.replace(WEB_PREFIX, '')}
              onPress={() => Linking.openURL(link)}
            />
          ))}
        </Section>
      )}
    </DetailScreen>
  );
}

export function CircleScreen({route}: ScreenProps<'Circle'>) {
  const circle = useCircle(route.params.circleId);
  const loaded = useCatalogue() !== null;
  const source = useCatchUp();
  return circle ? (
    <CircleDetail circle={circle} />
  ) : (
    <MissingScreen loaded={loaded} source={source} />
  );
}
