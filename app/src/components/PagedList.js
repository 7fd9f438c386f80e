import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { itemsOf } from '../api/api';
import { useOnline } from '../hooks/useOnline';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { layout } from '../styles/layout';
import { space } from '../styles/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { QueryState } from './QueryState';
import { useScreenColumn } from './Screen';

/** An infinite query as a list that loads as it scrolls. `items` replaces the query's own. */
export function PagedList({
  query,
  items,
  renderItem,
  header,
  footer,
  empty,
  offlineTitle,
  contentContainerStyle,
  ...props
}) {
  const { currentData, hasNextPage, fetchNextPage, isFetching, isFetchingNextPage, isError } =
    query;
  const loaded = useMemo(() => itemsOf(currentData), [currentData]);
  const online = useOnline();
  const hidden = offlineTitle && !online;
  const column = useScreenColumn();
  const refreshControl = usePullToRefresh(query.refetch);

  return (
    <FlatList
      data={hidden ? [] : (items ?? loaded)}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      onEndReached={() => hasNextPage && !isFetching && !isError && fetchNextPage()}
      onEndReachedThreshold={1}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[column, styles.content, contentContainerStyle]}
      ListHeaderComponent={header ? <View style={layout.stack}>{header}</View> : null}
      ListEmptyComponent={
        <QueryState query={query} offlineTitle={offlineTitle}>
          {() => (empty ? <EmptyState {...empty} /> : null)}
        </QueryState>
      }
      ListFooterComponent={
        <View style={layout.stack}>
          {hasNextPage && currentData && !hidden ? (
            <Button
              kind="link"
              title={isError ? "Couldn't load more. Retry" : 'Show more'}
              busy={isFetchingNextPage}
              onPress={fetchNextPage}
            />
          ) : null}
          {footer}
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.gap, paddingTop: space.xs, paddingBottom: space.md },
});
