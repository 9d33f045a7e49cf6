import {Image} from 'expo-image';
import {memo, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {selectIsLive} from '../../../../data/connection/slice';
import {useAppSelector} from '../../../../store/hooks';
import {floorImages} from '../../../device/floorImages';
import {useMapColors} from '../../../theme/map';

type Source = Awaited<ReturnType<typeof floorImages.source>>;

/** The organiser's plan, from the phone's own copy where there is one. */
export const FloorImage = memo(function Plan({url}: {url: string}) {
  const {paper, veil} = useMapColors();
  const [source, setSource] = useState<Source>();
  const isLive = useAppSelector(selectIsLive);

  // A plan that failed to load is tried again when the connection comes back.
  useEffect(() => {
    floorImages.source(url).then(
      found => setSource(shown => shown ?? found),
      () => {},
    );
  }, [url, isLive]);

  return (
    <View style={[StyleSheet.absoluteFill, {backgroundColor: paper}]}>
      {source !== undefined && (
        <Image
          source={source}
          contentFit="fill"
          allowDownscaling={false}
          accessibilityLabel=""
          onError={() => setSource(undefined)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[StyleSheet.absoluteFill, {backgroundColor: veil}]} />
    </View>
  );
});
