import { SECOND_MS } from "@frontbench/shared/time.js";
import { router } from "expo-router";
import { useServerTime } from "../../hooks/useServerTime.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { Button, SectionTitle } from "../base/index.js";
import { StudentTestRow } from "./StudentTestRow.js";

const MAX_TEST_COUNT = 3;

/** Home's section for the most urgent of `tests`, which the server orders. */
export function PendingTests({ tests }) {
  const { t } = useTranslation();
  const currentTime = useServerTime(15 * SECOND_MS);
  if (tests.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t("home.pendingTests")}</SectionTitle>
      {tests.slice(0, MAX_TEST_COUNT).map((test) => (
        <StudentTestRow key={test.id} test={test} currentTime={currentTime} />
      ))}
      {tests.length > MAX_TEST_COUNT && (
        <Button
          label={t("tests.seeAll", { count: tests.length })}
          variant="tinted"
          isCompact
          onPress={() => router.push("/tests")}
        />
      )}
    </>
  );
}
