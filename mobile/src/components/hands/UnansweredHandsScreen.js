import { useState } from "react";
import { useUnansweredHands } from "../../hooks/hands/hands.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { EmptyState, Screen, SubjectScopeBar } from "../base/index.js";
import { UnansweredHandList } from "./UnansweredHandList.js";

export function UnansweredHandsScreen() {
  const { t, formatDateTime } = useTranslation();
  const [subjects, setSubjects] = useState("own");
  const query = useUnansweredHands(subjects);
  return (
    <Screen title={t("replies.listTitle")} subtitle={t("replies.oldestFirst")}>
      <SubjectScopeBar value={subjects} onChange={setSubjects} />
      <UnansweredHandList
        query={query}
        hands={query.items}
        getSectionTitle={(hand) => `${hand.sessionTitle} · ${hand.batchName}`}
        getCaption={(hand) => formatDateTime(hand.raisedAt)}
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t("replies.emptyTitle")}
            message={t("replies.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
