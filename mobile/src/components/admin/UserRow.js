import { formatFullName, formatPhoneNumber } from "@frontbench/shared/accounts.js";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../theme/index.js";
import { Avatar, Icon, IconButton, ListRow, Pill } from "../base/index.js";

/** Opens the user's page, unless `onPress` is given. */
export function UserRow({ user, ...rowProps }) {
  const { t } = useTranslation();
  const details =
    user.role === "student"
      ? [user.batchName, user.admissionNumber]
      : [user.phone ? formatPhoneNumber(user.phone) : user.email];
  return (
    <ListRow
      title={formatFullName(user)}
      subtitle={[t(`roles.${user.role}`), ...details].filter(Boolean).join(" · ")}
      leading={<Avatar name={user.name} photoUrl={user.photoUrl} tone={user.isActive ? "primary" : "neutral"} />}
      onPress={() => router.push(`/users/${user.id}`)}
      {...rowProps}
    >
      {!user.isActive && <Pill label={t("people.deactivated")} tone="warning" />}
    </ListRow>
  );
}

export function CheckableUserRow({ isChecked, ...rowProps }) {
  const checkbox = (
    <Icon name={isChecked ? "checkbox" : "square-outline"} tone={isChecked ? "primary" : "neutral"} size={24} />
  );
  return <UserRow role="checkbox" aria-checked={isChecked} hasChevron={false} trailing={checkbox} {...rowProps} />;
}

/** Puts a button beside the row in `children`. It asks first, and then sends `mutation` with `variables`. */
export function RemovableRow({ name, mutation, variables, message, otherButton, children }) {
  const { t } = useTranslation();
  const confirmation = { title: t("people.removeTitle", { name }), message, confirmLabel: t("people.remove") };
  const removal = useServerMutation(mutation, { confirmation });
  return (
    <View style={styles.removableRow}>
      <View style={layout.fill}>{children}</View>
      {otherButton}
      <IconButton
        icon="remove-circle-outline"
        label={t("people.removeNamed", { name })}
        disabled={removal.isPending}
        onPress={() => removal.mutate(variables)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  removableRow: { ...layout.row, gap: 0 },
});
