import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useHall} from '../../../../data/catalogue/hooks';
import {useCatchUp} from '../../../../data/connection/hooks';
import {selectStart, selectWalk} from '../../../../data/floor/slice';
import {
  isBooth,
  nearestFirst,
  selectAmenities,
  selectAmenityKinds,
  type AmenityKind,
  type Spot,
} from '../../../../data/floor/spots';
import {useAppSelector, useAppStore} from '../../../../store/hooks';
import {useText} from '../../../hooks/useText';
import {radius, space, TOUCH} from '../../../theme';
import {
  Button,
  Divider,
  Fill,
  List,
  RoundButton,
  Row,
  Screen,
  SearchField,
} from '../../../ui';
import {QueuePill} from '../../queue/parts/QueuePill';
import {PictureRow} from '../parts/PictureRow';
import {
  iconOf,
  PLACE_ICONS,
  useSpotName,
  useWalkText,
} from '../parts/spotNames';
import {useResults, type Result} from './useResults';

interface Picker {
  onPick(spot: Spot): void;
}

function ResultRow({spot, circle, onPick}: Result & Picker) {
  const {local, nameOf} = useText();
  const name = useSpotName()(spot);
  const describe = useWalkText();
  const hall = useHall(spot.hall);
  const walk = useAppSelector(state =>
    isBooth(spot) || spot.id === selectStart(state)?.id
      ? null
      : selectWalk(state, spot.id),
  );
  return (
    <PictureRow
      picture={circle?.thumbnailUrl}
      icon={circle ? undefined : iconOf(spot)}
      title={circle ? nameOf(circle) : name}
      detail={[circle && name, hall && local(hall.name), walk && describe(walk)]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => onPick(spot)}>
      {isBooth(spot) && spot.queueEnabled && (
        <Row wrap gap="xs" style={styles.pills}>
          <QueuePill boothId={spot.id} />
        </Row>
      )}
    </PictureRow>
  );
}

function Nearest({onPick}: Picker) {
  const {t} = useText();
  const store = useAppStore();
  const kinds = useAppSelector(selectAmenityKinds);

  function pick(kind: AmenityKind) {
    const state = store.getState();
    const places = selectAmenities(state).filter(place => place.kind === kind);
    const ownKind = places.filter(place => !place.leadsTo);
    onPick(nearestFirst(state, ownKind.length ? ownKind : places)[0]!);
  }

  return (
    kinds.length > 0 && (
      <>
        <Divider label={t('map.nearest')} />
        <Row wrap gap="sm">
          {kinds.map(kind => (
            <Button
              key={kind}
              kind="outlined"
              icon={PLACE_ICONS[kind]}
              label={t(`map.${kind}`)}
              onPress={() => pick(kind)}
              style={styles.kind}
            />
          ))}
        </Row>
      </>
    )
  );
}

/** Covers the map while the user looks for a Circle, a booth or a place. */
export function MapSearch({onPick, onClose}: Picker & {onClose(): void}) {
  const {t} = useText();
  const [query, setQuery] = useState('');
  const results = useResults(query);
  const isBlank = query.trim() === '';

  function pick(spot: Spot) {
    Keyboard.dismiss();
    onPick(spot);
    onClose();
  }

  const suggestions = (
    <View style={styles.suggestions}>
      <Nearest onPick={pick} />
      {results.length > 0 && <Divider label={t('map.yours')} />}
    </View>
  );
  return (
    <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
      <Screen>
        <Row gap="sm" style={styles.bar}>
          <RoundButton
            icon="chevron-left"
            label={t('common.back')}
            onPress={onClose}
          />
          <Fill>
            <SearchField
              autoFocus
              label={t('map.search')}
              placeholder={t('map.searchHint')}
              value={query}
              onChangeText={setQuery}
            />
          </Fill>
        </Row>
        <List
          source={useCatchUp()}
          data={results}
          keyExtractor={({spot, circle}) => (circle ?? spot).id}
          renderItem={({item}) => <ResultRow {...item} onPick={pick} />}
          keyboardDismissMode="on-drag"
          windowSize={3}
          empty={{
            icon: 'map-search-outline',
            title: t('map.noMatch'),
            hint: t('circles.noMatchHint'),
          }}
          {...(isBlank && {
            ListHeaderComponent: suggestions,
            ListEmptyComponent: null,
          })}
        />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {padding: space.md},
  suggestions: {gap: space.md},
  kind: {minHeight: TOUCH, maxWidth: '100%', borderRadius: radius.round},
  pills: {marginTop: space.xs},
});
