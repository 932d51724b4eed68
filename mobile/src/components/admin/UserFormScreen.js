import { ACCOUNT_LIMITS, formatPhoneNumber, ROLES } from "@frontbench/shared/accounts.js";
import { LIMITS } from "@frontbench/shared/limits.js";
import { router, useLocalSearchParams } from "expo-router";
import { useFormState, useWatch } from "react-hook-form";
import { CREATE_USER, UPDATE_USER, useUserDetails } from "../../hooks/accounts/users.api.js";
import { useEditForm } from "../../hooks/forms/useEditForm.js";
import { useServerForm } from "../../hooks/forms/useServerForm.js";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { EmailField } from "../auth/EmailField.js";
import { NewPasswordField } from "../auth/NewPasswordField.js";
import { Banner, navigateBack } from "../base/index.js";
import { ChoiceField, FormScreen, TextField } from "../forms/index.js";
import { QueryScreen } from "./QueryScreen.js";

function buildUserFields({ role, name, phone, email, admissionNumber, password }) {
  return {
    role,
    name,
    phone: phone.trim() || null,
    email: email.trim() || null,
    admissionNumber: (role === "student" && admissionNumber.trim()) || null,
    password: (email.trim() && password) || null,
  };
}

function UserFields({ form, passwordHint }) {
  const { t } = useTranslation();
  const [role, email] = useWatch({ control: form.control, name: ["role", "email"] });
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t("profile.name")}
        isRequired
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={LIMITS.nameLength}
      />
      {role === "student" && (
        <TextField
          form={form}
          name="admissionNumber"
          label={t("profile.admissionNumber")}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={ACCOUNT_LIMITS.admissionNumberLength}
        />
      )}
      <TextField
        form={form}
        name="phone"
        label={t("auth.phone")}
        hint={t("people.phoneHint")}
        inputMode="tel"
        autoComplete="off"
      />
      <EmailField form={form} isRequired={false} autoComplete="off" />
      {email.trim() !== "" && (
        <NewPasswordField
          form={form}
          name="password"
          label={t("auth.password")}
          hint={passwordHint}
          isOptional
          autoComplete="off"
        />
      )}
    </>
  );
}

export function NewUserScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { role = "student", returnsToPicker } = useLocalSearchParams();
  const form = useServerForm(CREATE_USER, {
    defaultValues: { role, name: "", phone: "", email: "", admissionNumber: "", password: "" },
    buildVariables: buildUserFields,
    onSuccess(user) {
      showToast(t("people.enrolled", { name: user.name }));
      if (returnsToPicker) {
        navigateBack();
      } else {
        router.replace(`/users/${user.id}`);
      }
    },
  });
  const roleOptions = ROLES.map((value) => ({ value, label: t(`roles.${value}`) }));
  return (
    <FormScreen title={t("people.enrolPerson")} form={form} submitLabel={t("people.enrol")}>
      <ChoiceField form={form} name="role" label={t("people.role")} options={roleOptions} />
      <UserFields form={form} passwordHint={t("people.firstPasswordHint")} />
    </FormScreen>
  );
}

/** Each account stores its own copy of a family's number, so a change does not reach the relatives. */
function SharedPhoneWarning({ form, user }) {
  const { t } = useTranslation();
  const { dirtyFields } = useFormState({ control: form.control });
  const relatives = [...user.parents, ...user.children].filter(({ phone }) => phone !== null && phone === user.phone);
  if (!dirtyFields.phone || relatives.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      text={t("people.sharedPhoneWarning", { names: relatives.map(({ name }) => name).join(", ") })}
    />
  );
}

function getFormValues({ role, name, phone, email, admissionNumber }) {
  return {
    role,
    name,
    phone: formatPhoneNumber(phone ?? ""),
    email: email ?? "",
    admissionNumber: admissionNumber ?? "",
    password: "",
  };
}

function buildChanges(changedValues, values) {
  const fields = buildUserFields(values);
  return Object.fromEntries(Object.keys(changedValues).map((name) => [name, fields[name]]));
}

function EditUserForm({ user }) {
  const { t } = useTranslation();
  const form = useEditForm(UPDATE_USER, {
    entity: user,
    getFormValues,
    buildChanges,
    fieldLabels: {
      name: t("profile.name"),
      phone: t("auth.phone"),
      email: t("auth.email"),
      admissionNumber: t("profile.admissionNumber"),
      password: t("auth.password"),
    },
    onSuccess: navigateBack,
  });
  return (
    <FormScreen title={t("people.editTitle")} subtitle={user.name} form={form} submitLabel={t("common.save")}>
      <UserFields form={form} passwordHint={t("people.newPasswordHint")} />
      <SharedPhoneWarning form={form} user={user} />
      <Banner text={t("people.signOutNotice")} />
    </FormScreen>
  );
}

export function EditUserScreen() {
  const { t } = useTranslation();
  const query = useUserDetails(useLocalSearchParams().userId);
  return (
    <QueryScreen title={t("people.editTitle")} query={query}>
      {(user) => <EditUserForm user={user} />}
    </QueryScreen>
  );
}
