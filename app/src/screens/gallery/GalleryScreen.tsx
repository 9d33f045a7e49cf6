import {StyleSheet} from 'react-native';
import {useArtworks} from '../../../data/gallery/api';
import {useGrid} from '../../hooks/useGrid';
import {useText} from '../../hooks/useText';
import {space} from '../../theme';
import {List, Screen} from '../../ui';
import {ArtworkTile} from './parts/ArtworkTile';

const NARROWEST_TILE = 130;

export function GalleryScreen() {
  const {t} = useText();
  const gallery = useArtworks();
  const {columns, width} = useGrid(NARROWEST_TILE);
  return (
    <Screen title={t('common.gallery')}>
      <List
        // A FlatList cannot change its columns.
        key={columns}
        numColumns={columns}
        columnWrapperStyle={columns > 1 ? styles.row : undefined}
        source={gallery}
        data={gallery.data}
        renderItem={({item}) => <ArtworkTile artwork={item} width={width} />}
        initialNumToRender={4}
        windowSize={5}
        empty={{icon: 'palette-outline', title: t('gallery.empty')}}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({row: {gap: space.md}});
