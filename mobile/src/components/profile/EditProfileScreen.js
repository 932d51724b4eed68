import { LIMITS } from "@frontbench/shared/limits.js";
import { StyleSheet, View } from "react-native";
import { useUser } from "../../hooks/useAccount.js";
import { useAuthStore } from "../../hooks/useApp.js";
import { useApiForm } from "../../hooks/forms/useRequestForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, Avatar, Button, navigateBack } from "../base/index.js";
import { FormScreen, PhotoButtons, TextField, useFormField } from "../forms/index.js";

/** The value is {uri, mimeType}, or null for no photo. */
function PhotoField({ form, userName }) {
  const { t } = useTranslation();
  const { value: photo, setValue: setPhoto } = useFormField({ form, name: "photo" });
  return (
    <>
      <View style={styles.photo}>
        <Avatar name={userName} photoUrl={photo?.uri} size={96} />
        {photo && (
          <Button
            label={t("profile.removePhoto")}
            variant="text"
            tone="error"
            isCompact
            onPress={() => setPhoto(null)}
          />
        )}
      </View>
      <PhotoButtons onPick={([image]) => setPhoto(image)} />
    </>
  );
}

export function EditProfileScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const updateUser = useAuthStore((state) => state.updateUser);
  const form = useApiForm({
    defaultValues: { name: user.name, photo: user.photoUrl && { uri: user.photoUrl, isUploaded: true } },
    async sendRequest(httpClient, { name, photo }) {
      const photoUrl = photo && (photo.isUploaded ? photo.uri : (await httpClient.uploadFile(photo)).url);
      await updateUser(await httpClient.patch("/me", { name, photoUrl }));
    },
    onSuccess: navigateBack,
  });
  return (
    <FormScreen title={t("profile.editTitle")} form={form} submitLabel={t("common.save")}>
      <PhotoField form={form} userName={user.name} />
      <TextField
        form={form}
        name="name"
        label={t("profile.name")}
        isRequired
        autoCapitalize="words"
        autoComplete="name"
        maxLength={LIMITS.nameLength}
      />
      <AppText variant="secondary">{t("profile.contactNotice")}</AppText>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  photo: { alignItems: "center" },
});
