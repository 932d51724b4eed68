import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useParticipants } from "../../hooks/hands/hands.api.js";
import { useStudentInvitation } from "../../hooks/hands/useLiveClass.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Avatar, EmptyState, IconSquare, ListRow, navigateBack, PagedList, Screen } from "../base/index.js";
import { TextBox } from "../forms/index.js";
import { describeTurns } from "./HandQueueRow.js";

export function InviteStudentScreen() {
  const { t } = useTranslation();
  const { sessionId } = useLocalSearchParams();
  const [searchText, setSearchText] = useState("");
  const query = useParticipants(sessionId);
  const invitation = useStudentInvitation(sessionId);
  const isMatch = ({ name }) => name.toLowerCase().includes(searchText.trim().toLowerCase());

  return (
    <Screen title={t("invite.title")} subtitle={t("invite.hint")}>
      <PagedList
        query={query}
        items={query.data?.students.filter(isMatch)}
        header={
          <TextBox
            label={t("invite.search")}
            placeholder={t("invite.search")}
            value={searchText}
            onChangeText={setSearchText}
          />
        }
        getSectionTitle={(student) => t(student.hasTurnInSession ? "invite.hadTurn" : "invite.noTurn")}
        renderItem={(student) => (
          <ListRow
            aria-label={t("invite.student", student)}
            leading={<Avatar name={student.name} />}
            title={student.name}
            subtitle={describeTurns(t, student).text}
            trailing={<IconSquare name="mic" />}
            hasChevron={false}
            disabled={invitation.isPending}
            onPress={() => invitation.mutate(student.id, { onSuccess: navigateBack })}
          />
        )}
        empty={
          <EmptyState icon="people-outline" title={t(searchText ? "invite.noMatch" : "attendance.nobody.present")} />
        }
      />
    </Screen>
  );
}
