import {mainEntrance, parseBoothLink} from '@companion/core';
import truncate from 'lodash/truncate';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {useCatalogue} from '../../../../data/catalogue/hooks';
import {selectBoothLookup} from '../../../../data/catalogue/indexes';
import {useAppSelector} from '../../../../store/hooks';
import {buzz} from '../../../device/buzz';
import {useText} from '../../../hooks/useText';
import {
  SettingsRow,
  Sheet,
  Strip,
  Text,
  TextField,
  Viewfinder,
} from '../../../ui';
import {useSpotName} from './spotNames';
import type {Journey} from './useJourney';

interface Props {
  journey: Journey;
  onClose(): void;
}

/** Sets where routes start, from a booth's sign or its code. */
export function HereSheet({journey: {start, standAt}, onClose}: Props) {
  const {t} = useText();
  const nameOf = useSpotName();
  const catalogue = useCatalogue();
  const lookUp = useAppSelector(selectBoothLookup);
  const [typed, setTyped] = useState('');
  const [scanning, setScanning] = useState(false);
  const [errors, setErrors] = useState<{typed?: string; scanned?: string}>({});
  const entrance = catalogue && mainEntrance(catalogue);

  function finish(id: string | null) {
    standAt(id);
    onClose();
  }

  function tryCode(code: string | null, source: keyof typeof errors) {
    const booth = code ? lookUp?.(code) : undefined;
    if (source === 'scanned') {
      buzz(booth ? 'success' : 'failure');
    }
    if (booth) {
      finish(booth.id);
    } else {
      setErrors({
        [source]: code
          ? t('map.unknownBooth', {code: truncate(code)})
          : t('map.notASign'),
      });
    }
  }

  const code = typed.trim();
  const submit = () => code && tryCode(code, 'typed');
  return (
    <Sheet
      title={t('map.whereAreYou')}
      onClose={onClose}
      confirm={{label: t('map.imHere'), disabled: !code, onPress: submit}}>
      <Text ink="quiet">
        {start ? t('map.startsFrom', {name: nameOf(start)}) : t('map.noStart')}
      </Text>
      {scanning ? (
        <Viewfinder onCode={text => tryCode(parseBoothLink(text), 'scanned')} />
      ) : (
        <SettingsRow
          icon="qrcode-scan"
          title={t('map.scanSign')}
          onPress={() => {
            Keyboard.dismiss();
            setScanning(true);
          }}
        />
      )}
      {errors.scanned ? <Strip role="alert" text={errors.scanned} /> : null}
      {entrance && entrance.id !== start?.id && (
        <SettingsRow
          icon="location-enter"
          title={t('map.fromEntrance')}
          onPress={() => finish(null)}
        />
      )}
      <TextField
        label={t('map.nearbyBooth')}
        placeholder={catalogue?.booths[0]?.code}
        value={typed}
        error={errors.typed}
        enterKeyHint="done"
        onChangeText={text => {
          setTyped(text);
          setErrors({});
        }}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
