import { ActivityIndicator, FlatList, StyleSheet, View } from "react-native";
import { colors, layout, spacing } from "../../theme/index.js";
import { SectionTitle } from "./AppText.js";
import { QueryBoundary, RefreshFailureBanner, useRefreshControl } from "./QueryContent.js";

/**
 * A virtualized list with every state of `query`. `items` defaults to those of a useServerPages.
 * `getSectionTitle(item)` puts a heading above each run of items with the same title.
 */
export function PagedList({
  query,
  items = query.items,
  renderItem,
  getKey = (item) => item.id,
  getSectionTitle,
  header,
  empty,
  ...listProps
}) {
  const refreshControl = useRefreshControl(query);

  function renderRow({ item, index }) {
    const sectionTitle = getSectionTitle?.(item);
    const startsSection = Boolean(sectionTitle) && (index === 0 || sectionTitle !== getSectionTitle(items[index - 1]));
    return (
      <View style={[styles.row, startsSection && index > 0 && styles.sectionStart]}>
        {startsSection && <SectionTitle>{sectionTitle}</SectionTitle>}
        {renderItem(item, index)}
      </View>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  const listHeader = (
    <View style={styles.header}>
      <RefreshFailureBanner query={query} />
      {header}
    </View>
  );
  return (
    <QueryBoundary query={query}>
      {() => (
        <FlatList
          data={items}
          keyExtractor={(item, index) => String(getKey(item, index))}
          renderItem={renderRow}
          ListHeaderComponent={header || query.isError ? listHeader : null}
          ListEmptyComponent={empty}
          ListFooterComponent={query.isFetchingNextPage ? <ActivityIndicator color={colors.primary} /> : null}
          onEndReached={loadNextPage}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
          {...listProps}
        />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.content, gap: spacing.sm },
  header: { gap: spacing.md, marginBottom: spacing.xs },
  row: { gap: spacing.sm },
  sectionStart: { marginTop: spacing.sm },
});
