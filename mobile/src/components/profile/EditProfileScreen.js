import { LIMITS } from "@frontbench/shared/limits.js";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useUser } from "../../hooks/useAccount.js";
import { UPDATE_PROFILE } from "../../hooks/accounts/profile.api.js";
import { useServerForm } from "../../hooks/forms/useServerForm.js";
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
  const [initialValues] = useState({ name: user.name, photo: user.photoUrl && { uri: user.photoUrl } });
  const form = useServerForm(UPDATE_PROFILE, {
    defaultValues: initialValues,
    buildVariables: ({ name, photo }) => ({
      ...(name !== initialValues.name && { name }),
      ...(photo?.uri !== initialValues.photo?.uri && { photo }),
    }),
    onSuccess: navigateBack,
  });
  return (
    <FormScreen title={t("profile.editTitle")} form={form} submitLabel={t("common.save")}>
      <PhotoField form={form} userName={user.name} />
      <TextField
        form={form}
        name="name"
        label={t("profile.name")}
        hint={t("profile.nameHint", { name: user.enrolledName ?? user.name })}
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
