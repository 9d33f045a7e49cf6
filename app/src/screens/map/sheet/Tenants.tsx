import {useNavigation} from '@react-navigation/native';
import {useCirclesAt} from '../../../../data/catalogue/hooks';
import {useText} from '../../../hooks/useText';
import {Fill, Row, Text} from '../../../ui';
import {FavouriteStar} from '../../circles/parts/FavouriteStar';
import {PictureRow} from '../parts/PictureRow';

/** The Circles at a booth. */
export function Tenants({boothId}: {boothId: string}) {
  const {t, nameOf} = useText();
  const navigation = useNavigation();
  const circles = useCirclesAt(boothId);
  if (circles.length === 0) {
    return <Text ink="quiet">{t('map.vacant')}</Text>;
  }
  return circles.map(circle => (
    <Row key={circle.id} gap="sm">
      <Fill>
        <PictureRow
          picture={circle.thumbnailUrl}
          title={nameOf(circle)}
          detail={circle.tags.slice(0, 3).join(' · ')}
          onPress={() => navigation.navigate('Circle', {circleId: circle.id})}
        />
      </Fill>
      <FavouriteStar
        circleId={circle.id}
        label={t('circles.favouriteNamed', {name: nameOf(circle)})}
      />
    </Row>
  ));
}
