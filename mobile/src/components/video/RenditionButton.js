import { RENDITIONS } from "@frontbench/shared/video.js";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { spacing, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { AppText, Icon, ListRow, Pill, Sheet, Touchable } from "../base/index.js";

const ICONS_BY_RENDITION = { standard: "cellular-outline", dataSaver: "leaf-outline" };

/** Names the rendition in a corner of the video, and opens the choice with the cost of each. */
export function RenditionButton({ renditionName, onChoose }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`video.renditions.${renditionName}.name`);

  function chooseRendition(name) {
    onChoose(name);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable aria-label={`${t("video.quality")}: ${label}`} onPress={() => setIsOpen(true)} style={styles.button}>
        <Pill label={label} icon={ICONS_BY_RENDITION[renditionName]} tone="inverse" />
      </Touchable>
      <Sheet isOpen={isOpen} title={t("video.quality")} onClose={() => setIsOpen(false)}>
        {Object.entries(RENDITIONS).map(([name, { megabytesPerHour }]) => (
          <ListRow
            key={name}
            role="radio"
            aria-checked={name === renditionName}
            icon={ICONS_BY_RENDITION[name]}
            title={t(`video.renditions.${name}.name`)}
            subtitle={t("video.dataCost", { megabytes: megabytesPerHour })}
            trailing={<Icon name={name === renditionName ? "radio-button-on" : "radio-button-off"} tone="primary" />}
            hasChevron={false}
            onPress={() => chooseRendition(name)}
          >
            <AppText variant="caption">{t(`video.renditions.${name}.description`)}</AppText>
          </ListRow>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    left: 0,
    bottom: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: spacing.sm,
    justifyContent: "flex-end",
  },
});
