import { useTranslation } from "../../hooks/useTranslation.js";
import { Pill } from "../base/index.js";

const TONES_BY_STATE = {
  upcoming: "primary",
  open: "success",
  writing: "warning",
  submitted: "neutral",
  missed: "error",
};

/** `state` comes from useStudentTest. */
export function StudentTestPill({ state }) {
  const { t } = useTranslation();
  return <Pill label={t(`tests.states.${state}`)} tone={TONES_BY_STATE[state]} />;
}
