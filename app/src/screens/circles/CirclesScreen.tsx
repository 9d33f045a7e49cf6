import type {Circle} from '@companion/core';
import {useScrollToTop} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View, type FlatList} from 'react-native';
import {selectUserId} from '../../../data/account/slice';
import {useCatalogue} from '../../../data/catalogue/hooks';
import {useCatchUp} from '../../../data/connection/hooks';
import {useAppSelector} from '../../../store/hooks';
import {useText} from '../../hooks/useText';
import type {TabProps} from '../../navigation/routes';
import {space} from '../../theme';
import {List, Screen, SearchField, StaleNotice} from '../../ui';
import {CircleCard} from './parts/CircleCard';
import {FilterChips} from './parts/FilterChips';
import {useFoundCircles, type Filters} from './parts/useFoundCircles';

const renderCircle = ({item}: {item: Circle}) => <CircleCard circle={item} />;

export function CirclesScreen({navigation, route}: TabProps<'Circles'>) {
  const {t} = useText();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const list = useRef<FlatList<Circle>>(null);
  useScrollToTop(list);

  const hasCircles = Boolean(useCatalogue()?.circles.length);
  const userId = useAppSelector(selectUserId);
  if (filters.favouritesOnly && !userId) {
    setFilters({...filters, favouritesOnly: false});
  }

  const askedForQueues = route.params?.queueOpen;
  useEffect(() => {
    if (askedForQueues) {
      setQuery('');
      setFilters({queueOpen: true});
      navigation.setParams({queueOpen: undefined});
    }
  }, [askedForQueues, navigation]);

  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [query, filters]);

  function showAll() {
    setQuery('');
    setFilters({});
  }

  return (
    <Screen title={t('common.circles')}>
      <View style={styles.search}>
        <StaleNotice />
        <SearchField
          label={t('circles.searchLabel')}
          placeholder={t('circles.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FilterChips
        filters={filters}
        onChange={change => setFilters({...filters, ...change})}
      />
      <List
        ref={list}
        source={useCatchUp()}
        data={useFoundCircles(query, filters)}
        renderItem={renderCircle}
        initialNumToRender={6}
        windowSize={5}
        empty={
          hasCircles
            ? {
                icon: 'store-search-outline',
                title: t('circles.noMatch'),
                hint: query && t('circles.noMatchHint'),
                action: {label: t('circles.showAll'), onPress: showAll},
              }
            : {icon: 'storefront-outline', title: t('circles.empty')}
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    gap: space.sm,
    marginHorizontal: space.margin,
    marginBottom: space.xs,
  },
});
