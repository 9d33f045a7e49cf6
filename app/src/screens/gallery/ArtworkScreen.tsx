import {Image} from 'expo-image';
import {StyleSheet} from 'react-native';
import {useArtworks} from '../../../data/gallery/api';
import {settings} from '../../device/settings';
import {useText} from '../../hooks/useText';
import type {ScreenProps} from '../../navigation/routes';
import {MissingScreen, Screen, Text, Zoomable} from '../../ui';
import {Credit} from './parts/Credit';

export function ArtworkScreen({route}: ScreenProps<'Artwork'>) {
  const {t, local} = useText();
  const gallery = useArtworks();
  const artwork = gallery.data?.find(({id}) => id === route.params.artworkId);
  if (!artwork) {
    return <MissingScreen loaded={Boolean(gallery.data)} source={gallery} />;
  }
  const title = local(artwork.title);
  return (
    <Screen
      title={t('common.gallery')}
      footer={
        <>
          <Text variant="strong" role="heading" numberOfLines={3}>
            {title}
          </Text>
          <Credit artwork={artwork} />
        </>
      }>
      <Zoomable width={artwork.width} height={artwork.height}>
        <Image
          source={settings.apiUrl + artwork.imageUrl}
          // The grid has cached it, so it shows while the full image is on its way.
          placeholder={{uri: settings.apiUrl + artwork.thumbnailUrl}}
          placeholderContentFit="cover"
          allowDownscaling={false}
          accessible
          accessibilityLabel={title}
          style={StyleSheet.absoluteFill}
        />
      </Zoomable>
    </Screen>
  );
}
