import { useState } from "react";
import { RefreshControl, ScrollView } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { hasReadableData } from "../../services/queryCache.js";
import { colors, layout } from "../../theme/index.js";
import { Banner } from "./Banner.js";
import { ErrorState, OfflineState, Skeleton } from "./States.js";

/** Returns the pull-to-refresh element for `query`. It spins only for a refresh that the user asked for. */
export function useRefreshControl(query) {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQuery() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    query && <RefreshControl refreshing={isRefreshing && isOnline} onRefresh={refreshQuery} colors={[colors.primary]} />
  );
}

/** Says that the data on screen is the saved copy, because its refresh failed. */
export function RefreshFailureBanner({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline || !query?.isError) {
    return null;
  }
  return (
    <Banner tone="warning" text={t("common.refreshFailed")} actionLabel={t("common.retry")} onAction={query.refetch} />
  );
}

/** A screen's padded, scrolling column. With `query`, it has pull to refresh. */
export function ScrollContent({ query, children, ...props }) {
  return (
    <ScrollView
      contentContainerStyle={layout.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(query)}
      {...props}
    >
      <RefreshFailureBanner query={query} />
      {children}
    </ScrollView>
  );
}

/** Renders the loading, offline or error state of `query`, and otherwise `children(data)`. */
export function QueryBoundary({ query, children }) {
  if (hasReadableData(query)) {
    return children(query.data);
  }
  if (query.isPaused) {
    return <OfflineState />;
  }
  return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />;
}

/** QueryBoundary around ScrollContent: the body of most screens that are not lists. */
export function QueryContent({ query, children }) {
  return (
    <QueryBoundary query={query}>
      {(data) => <ScrollContent query={query}>{children(data)}</ScrollContent>}
    </QueryBoundary>
  );
}
