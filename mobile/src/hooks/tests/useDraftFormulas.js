import { listQuestionFormulas } from "@frontbench/shared/tests/formulas.js";
import { useMemo } from "react";
import { toQuestionInput } from "../../services/tests/testValues.js";
import { useFormulaPreview } from "./formulas.api.js";

/** Like useFormulaPreview, for some `questions` of `draft`. Only formulae that the saved test lacks are requested. */
export function useDraftFormulas(draft, questions) {
  const savedFormulas = draft.test?.formulas;
  const savedTexSet = new Set(savedFormulas?.items.map((formula) => formula.tex));
  const texList = questions.flatMap((question) => listQuestionFormulas(toQuestionInput(question)));
  const preview = useFormulaPreview(texList.filter((tex) => !savedTexSet.has(tex)));
  const formulas = useMemo(
    () => ({
      items: [...(savedFormulas?.items ?? []), ...preview.formulas.items],
      glyphs: { ...savedFormulas?.glyphs, ...preview.formulas.glyphs },
    }),
    [savedFormulas, preview.formulas],
  );
  return { ...preview, formulas };
}
