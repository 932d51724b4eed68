import { Redirect, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useStore } from "zustand";
import { useUser } from "../../hooks/useAccount.js";
import { useTest } from "../../hooks/tests/tests.api.js";
import { useAdapters } from "../../hooks/useApp.js";
import { useTestDraft, useTestDraftsStore } from "../../hooks/tests/useTestDraft.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { hasReadableData } from "../../services/queryCache.js";
import { createLocalTestId, isLocalTestId } from "../../store/testDrafts.store.js";
import { Button, QueryBoundary, Screen, Skeleton } from "../base/index.js";

function LoadedDraft({ testId, test, children }) {
  return children(useTestDraft(testId, test));
}

/** Loads the route's test and renders `children(draft)`. A route without a testId starts a new test. */
export function TestDraftBoundary({ children }) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const { role } = useUser();
  const [newTestId] = useState(() => createLocalTestId(adapters));
  const { testId: routeTestId = newTestId } = useLocalSearchParams();
  const store = useTestDraftsStore();
  const testId = useStore(store, (state) => state.serverIdsByLocalId[routeTestId] ?? routeTestId);
  const isLocal = isLocalTestId(testId);
  const query = useTest(testId, { enabled: !isLocal });
  const isRestored = useStore(store, (state) => state.isRestored);
  const hasChanges = useStore(store, (state) => testId in state.draftsByTestId);

  if (role === "student" || role === "parent") {
    return <Redirect href="/" />;
  }
  // A teacher of another subject gets no questions until the test has closed.
  if (query.data && !query.data.questions) {
    return <Redirect href={`/tests/${testId}`} />;
  }
  if (isRestored && (isLocal || hasReadableData(query))) {
    return (
      <LoadedDraft testId={testId} test={isLocal ? null : query.data}>
        {children}
      </LoadedDraft>
    );
  }
  const discardButton = hasChanges && query.error?.code === "NOT_FOUND" && (
    <Button
      label={t("testEditor.discardChanges")}
      variant="tinted"
      tone="error"
      onPress={() => store.getState().setDraft(testId, null)}
    />
  );
  return (
    <Screen title={t("testEditor.editTest")} footer={discardButton}>
      <QueryBoundary query={query}>{() => <Skeleton />}</QueryBoundary>
    </Screen>
  );
}
