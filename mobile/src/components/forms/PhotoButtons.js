import { View } from "react-native";
import { useAdapters } from "../../hooks/useApp.js";
import { useImagePicker } from "../../hooks/files/useImagePicker.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { Banner, Button } from "../base/index.js";

/** Camera and gallery buttons. `onPick` receives up to `limit` compressed files, and is not called after a cancel. */
export function PhotoButtons({ onPick, limit = 1, disabled }) {
  const { t } = useTranslation();
  const { openSettings } = useAdapters();
  const { takePhoto, pickImages, isCameraDenied } = useImagePicker();

  function reportImages(images) {
    if (images.length > 0) {
      onPick(images);
    }
  }

  const buttonProps = { variant: "outlined", isCompact: true, disabled, style: layout.fill };
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <Button
          label={t("photo.camera")}
          icon="camera-outline"
          onPress={() => takePhoto().then(reportImages)}
          {...buttonProps}
        />
        <Button
          label={t("photo.gallery")}
          icon="images-outline"
          onPress={() => pickImages({ limit }).then(reportImages)}
          {...buttonProps}
        />
      </View>
      {isCameraDenied && (
        <Banner
          tone="warning"
          text={t("photo.cameraDenied")}
          actionLabel={t("common.settings")}
          onAction={openSettings}
        />
      )}
    </View>
  );
}
