import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { SearchBox, searchItems } from './SearchBox';
import { Divider, Stack } from './Stack';
import { EmptyState, ErrorState, Loading } from './States';

interface ListProps<T> {
  /** `undefined` while loading. */
  items: readonly T[] | undefined;
  keyOf: (item: T) => string;
  renderItem: (item: T, index: number) => ReactElement;
  empty?: ReactNode;
  search?: { label: string; textOf: (item: T) => string; autoFocus?: boolean };
  /** These scroll with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Hairlines between ListRows, in place of gaps between Cards. */
  divided?: boolean;
  error?: unknown;
  onRetry?: () => unknown;
  onEndReached?: () => void;
  listRef?: Ref<FlatList<T>>;
}

/** A virtualised list for a Screen with `scroll={false}`. */
export function List<T>({
  items,
  keyOf,
  renderItem,
  empty,
  search,
  header,
  footer,
  divided,
  error,
  onRetry,
  onEndReached,
  listRef,
}: ListProps<T>): ReactElement {
  const [query, setQuery] = useState('');
  const shown = items && search ? searchItems(items, query, search.textOf) : items;
  const searchable = search && (query !== '' || Boolean(items?.length));

  function placeholder(): ReactNode {
    if (error) return <ErrorState error={error} onRetry={onRetry} />;
    if (!items) return <Loading />;
    if (items.length === 0) return empty;
    return <EmptyState icon="search-off" title="No matches" message="Try fewer or other words." />;
  }

  return (
    <FlatList
      ref={listRef}
      data={shown}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={divided ? Divider : Gap}
      ListHeaderComponent={
        header || searchable ? (
          <Stack gap="lg" style={styles.header}>
            {header}
            {searchable && (
              <SearchBox
                label={search.label}
                autoFocus={search.autoFocus}
                value={query}
                onChange={setQuery}
              />
            )}
          </Stack>
        ) : null
      }
      ListEmptyComponent={<View>{placeholder()}</View>}
      ListFooterComponent={footer ? <Stack style={styles.footer}>{footer}</Stack> : null}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={12}
      windowSize={7}
      onEndReached={onEndReached}
    />
  );
}

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { marginBottom: space.md },
  footer: { marginTop: space.lg },
  gap: { height: space.sm },
});
