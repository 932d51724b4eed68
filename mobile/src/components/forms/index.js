export { ChoiceField } from "./ChoiceField.js";
export { DateTimeField } from "./DateTimeField.js";
export { Field, useFormField } from "./Field.js";
export { FormScreen } from "./FormScreen.js";
export { PhotoButtons } from "./PhotoButtons.js";
export { SwitchField, SwitchRow } from "./SwitchField.js";
export { PasswordField, TextBox, TextField } from "./TextField.js";
