import { View } from "react-native";
import { useRosterTemplateSharing } from "../../hooks/imports/rosterImports.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { AppText, Banner, Button, Card, Icon, ScrollContent } from "../base/index.js";

const ICONS_BY_COLUMN_GROUP = { student: "person-outline", batch: "school-outline", parents: "people-outline" };

export function RosterInstructions() {
  const { t } = useTranslation();
  const templateSharing = useRosterTemplateSharing();
  return (
    <ScrollContent>
      <AppText>{t("roster.introduction")}</AppText>
      <Card title={t("roster.columnsTitle")}>
        {Object.entries(ICONS_BY_COLUMN_GROUP).map(([group, icon]) => (
          <View key={group} style={layout.row}>
            <Icon name={icon} tone="primary" />
            <AppText variant="secondary" style={layout.fill}>
              {t(`roster.columns.${group}`)}
            </AppText>
          </View>
        ))}
      </Card>
      <Banner icon="shield-checkmark-outline" text={t("roster.privacy")} />
      <Button
        label={t("roster.template")}
        icon="download-outline"
        variant="outlined"
        isLoading={templateSharing.isPending}
        onPress={templateSharing.mutate}
      />
    </ScrollContent>
  );
}
