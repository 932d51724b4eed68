import { useTranslation } from "../../hooks/useTranslation.js";
import { ListRow } from "../base/index.js";

export function NoSessionsRow(props) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="calendar-outline"
      tone="classes"
      title={t("home.noSessions")}
      subtitle={t("home.noSessionsMessage")}
      {...props}
    />
  );
}
