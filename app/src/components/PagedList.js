import { useEffect, useMemo, useState } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { itemsOf } from '../api/api';
import { useOnline } from '../hooks/useOnline';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { layout } from '../styles/layout';
import { space } from '../styles/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { QueryState } from './QueryState';
import { useScreenColumn } from './Screen';

// The space below a row is part of it. The list adds up row heights to find what is in view, so
// with a `gap` it drifts further with every row, until it draws nothing and stops loading.
function Row({ onLayout, onFocusCapture, children }) {
  return (
    <View onLayout={onLayout} onFocusCapture={onFocusCapture} style={styles.row}>
      {children}
    </View>
  );
}

/** The list reports its end only once, so a report that comes during a refetch has to wait. */
function useNextPage({ hasNextPage, isFetching, isError, requestId, fetchNextPage }, count) {
  const [countAtEnd, setCountAtEnd] = useState(null);
  const isDue = countAtEnd === count && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (isDue) fetchNextPage();
    // A quick refetch can come and go between two renders, changing only `requestId`.
  }, [isDue, requestId, fetchNextPage]);
  return () => setCountAtEnd(count);
}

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
  const { currentData, hasNextPage, fetchNextPage, isFetchingNextPage, isError } = query;
  const loaded = useMemo(() => itemsOf(currentData), [currentData]);
  const online = useOnline();
  const hidden = offlineTitle && !online;
  const rows = hidden ? [] : (items ?? loaded);
  const onEndReached = useNextPage(query, loaded.length);
  const column = useScreenColumn();
  const refreshControl = usePullToRefresh(query.refetch);

  return (
    <FlatList
      data={rows}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      CellRendererComponent={Row}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[column, styles.content, contentContainerStyle]}
      ListHeaderComponent={header ? <View style={[layout.stack, styles.row]}>{header}</View> : null}
      ListEmptyComponent={
        <QueryState query={query} offlineTitle={offlineTitle}>
          {() => (empty ? <EmptyState {...empty} /> : null)}
        </QueryState>
      }
      ListFooterComponent={
        <View style={[layout.stack, rows.length === 0 && styles.belowEmpty]}>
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
  content: {
    paddingTop: space.xs,
    paddingBottom: space.md,
    // In a flex column, a browser lays out every row again whenever one comes or goes.
    ...Platform.select({ web: { display: 'block' } }),
  },
  row: { paddingBottom: space.gap },
  belowEmpty: { paddingTop: space.gap },
});
