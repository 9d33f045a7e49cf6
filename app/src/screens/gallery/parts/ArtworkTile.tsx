import type {Artwork} from '@companion/core';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useText} from '../../../hooks/useText';
import {space} from '../../../theme';
import {Card, Picture, Text} from '../../../ui';
import {Credit} from './Credit';

interface Props {
  artwork: Artwork;
  width: number;
}

export const ArtworkTile = memo(function Tile({artwork, width}: Props) {
  const {local} = useText();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('Artwork', {artworkId: artwork.id})}
      style={[styles.tile, {width}]}>
      <Picture
        path={artwork.thumbnailUrl}
        icon="palette-outline"
        style={styles.picture}
      />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {local(artwork.title)}
        </Text>
        <Credit artwork={artwork} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: {padding: 0, gap: 0, overflow: 'hidden'},
  picture: {aspectRatio: 1},
  words: {padding: space.md, gap: space.xs},
});
