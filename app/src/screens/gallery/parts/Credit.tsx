import type {Artwork} from '@companion/core';
import {View} from 'react-native';
import {useCircle} from '../../../../data/catalogue/hooks';
import {useText} from '../../../hooks/useText';
import {Text} from '../../../ui';

/** The artist's Circle, over the medium. */
export function Credit({artwork}: {artwork: Artwork}) {
  const {nameOf} = useText();
  const circle = useCircle(artwork.circleId);
  return (
    <View>
      {circle && <Text variant="small">{nameOf(circle)}</Text>}
      {artwork.medium ? (
        <Text variant="small" ink="quiet">
          {artwork.medium}
        </Text>
      ) : null}
    </View>
  );
}
