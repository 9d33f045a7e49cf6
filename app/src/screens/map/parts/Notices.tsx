import truncate from 'lodash/truncate';
import {StyleSheet} from 'react-native';
import {useText} from '../../../hooks/useText';
import {space, useColors} from '../../../theme';
import {StaleNotice, Strip} from '../../../ui';

export function Notices({unknownCode}: {unknownCode: string | undefined}) {
  const {t} = useText();
  const style = [styles.notice, {backgroundColor: useColors().card}];
  return (
    <>
      <StaleNotice style={style} />
      {unknownCode !== undefined && (
        <Strip
          text={t('map.unknownBooth', {code: truncate(unknownCode)})}
          style={style}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: space.md, marginTop: space.xs, paddingVertical: 6},
});
