import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OFFLINE } from '../../api/failures';
import { SPACE } from '../../constants/theme';
import { FailureNotice } from './Notice';
import { QueryState, Spinner } from './QueryState';

/** The rows that an infinite query has loaded so far, or undefined before its first page. */
export const useLoadedRows = (data) =>
  useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

const Gap = () => <View style={styles.gap} />;

/**
 * A query's `rows` as a list of cards, with its loading, error and `empty` states, pull to refresh,
 * and the next page if the query has pages. Other props go to the FlashList.
 */
export function CardList({ query, rows, renderRow, empty, header, ...list }) {
  const [isPulled, setIsPulled] = useState(false);
  const failure =
    rows && query.error?.code !== OFFLINE.code && !query.isFetching ? query.error : null;

  async function handlePull() {
    setIsPulled(true);
    await query.refetch();
    setIsPulled(false);
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        (header || failure) && (
          <View style={styles.header}>
            <FailureNotice error={failure} onRetry={query.refetch} />
            {header}
          </View>
        )
      }
      ListEmptyComponent={rows ? empty : <QueryState query={query} />}
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      refreshing={isPulled}
      onRefresh={handlePull}
      // A new first row should come into view, not stay hidden above the old one.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.lg },
  header: { gap: SPACE.md, marginBottom: SPACE.md },
  gap: { height: SPACE.md },
});
