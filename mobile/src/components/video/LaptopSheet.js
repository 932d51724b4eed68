import { useAdapters } from "../../hooks/useApp.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Banner, Button, Sheet } from "../base/index.js";

/** Explains teaching with OBS. `rtmpUrl` exists only while the class is live. */
export function LaptopSheet({ isOpen, rtmpUrl, onClose }) {
  const { t } = useTranslation();
  const { clipboard } = useAdapters();
  const showToast = useToast();

  async function copyAddress() {
    await clipboard.setStringAsync(rtmpUrl);
    onClose();
    showToast(t("video.addressCopied"));
  }

  return (
    <Sheet isOpen={isOpen} title={t("video.useLaptop")} onClose={onClose}>
      <AppText>{t("video.laptopCopyStep")}</AppText>
      <AppText>{t("video.laptopObsStep")}</AppText>
      <AppText>{t("video.laptopPhoneStep")}</AppText>
      <Banner
        tone={rtmpUrl ? "warning" : "primary"}
        text={t(rtmpUrl ? "video.addressIsPrivate" : "video.addressNotReady")}
      />
      <Button label={t("video.copyAddress")} icon="copy-outline" disabled={!rtmpUrl} onPress={copyAddress} />
    </Sheet>
  );
}
