import { formatPhoneNumber } from "@frontbench/shared/accounts.js";
import { router } from "expo-router";
import { View } from "react-native";
import { useConfirmedMutation } from "../../hooks/useConfirmedMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { Avatar, IconButton, ListRow, Pill } from "../base/index.js";

/** Opens the user's page, unless `onPress` is given. */
export function UserRow({ user, ...rowProps }) {
  const { t } = useTranslation();
  const details =
    user.role === "student"
      ? [user.batchName, user.admissionNumber]
      : [user.phone ? formatPhoneNumber(user.phone) : user.email];
  return (
    <ListRow
      title={user.name}
      subtitle={[t(`roles.${user.role}`), ...details].filter(Boolean).join(" · ")}
      leading={<Avatar name={user.name} photoUrl={user.photoUrl} tone={user.isActive ? "primary" : "neutral"} />}
      onPress={() => router.push(`/users/${user.id}`)}
      {...rowProps}
    >
      {!user.isActive && <Pill label={t("people.deactivated")} tone="warning" />}
    </ListRow>
  );
}

/** Puts a button beside the row in `children`. It asks first, and then sends DELETE to `path`. */
export function RemovableRow({ name, path, message, children }) {
  const { t } = useTranslation();
  const confirmation = { title: t("people.removeTitle", { name }), message, confirmLabel: t("people.remove") };
  const removal = useConfirmedMutation(confirmation, (httpClient) => httpClient.delete(path));
  return (
    <View style={layout.row}>
      <View style={layout.fill}>{children}</View>
      <IconButton
        icon="remove-circle-outline"
        label={t("people.removeNamed", { name })}
        disabled={removal.isPending}
        onPress={removal.confirmAndMutate}
      />
    </View>
  );
}
