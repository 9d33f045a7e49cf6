import type {Ref} from 'react';
import {
  FlatList,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import {useRefetch} from '../hooks/useRefetch';
import {space, useColors} from '../theme';
import {
  EmptyState,
  Pending,
  type EmptyStateProps,
  type Source,
} from './EmptyState';

function useScrolling(
  source: Source | undefined,
  contentStyle: ScrollViewProps['contentContainerStyle'],
) {
  const [refreshing, refresh] = useRefetch(source?.refetch);
  const {quiet} = useColors();
  return {
    keyboardShouldPersistTaps: 'handled',
    // So that a keyboard can scroll the preview.
    tabIndex: Platform.OS === 'web' ? 0 : undefined,
    contentContainerStyle: [styles.content, contentStyle],
    refreshControl: source && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={quiet}
      />
    ),
  } satisfies ScrollViewProps;
}

/** A screen's scrolling content. With a `source`, pulling it down refetches. */
export function Scroll({
  source,
  contentContainerStyle,
  ...rest
}: ScrollViewProps & {source?: Source}) {
  return (
    <ScrollView {...useScrolling(source, contentContainerStyle)} {...rest} />
  );
}

interface ListProps<Item> extends FlatListProps<Item> {
  source: Source;
  empty: EmptyStateProps;
  ref?: Ref<FlatList<Item>>;
}

/** A list with its loading, failed and empty states. `data` is nullish until it has loaded. */
export function List<Item>({
  source,
  empty,
  contentContainerStyle,
  ...rest
}: ListProps<Item>) {
  return (
    <FlatList
      {...useScrolling(source, contentContainerStyle)}
      ListEmptyComponent={
        rest.data ? <EmptyState {...empty} /> : <Pending source={source} />
      }
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.margin,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
});
