import { LIMITS } from "@frontbench/shared/limits.js";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import { keepPreviousData } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useAccount } from "../useAccount.js";
import { useServerQuery } from "../useServerQuery.js";

const TYPING_PAUSE_MS = 350;
const EMPTY_PREVIEW = { formulas: { items: [], glyphs: {} }, errors: [] };

function useDebouncedText(text) {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/** Returns {formulas, errors, isUnavailable} for TeX that is not saved yet. An error is {tex, code, command}. */
export function useFormulaPreview(texList) {
  const { httpClient } = useAccount();
  const path = "/formula-previews";
  const params = {
    texList: JSON.parse(useDebouncedText(JSON.stringify([...new Set(texList)].slice(0, LIMITS.formulasPerTest)))),
  };
  const {
    data = EMPTY_PREVIEW,
    isError,
    isPaused,
  } = useServerQuery({
    // Nothing makes a rendering stale, so this is not one of RESOURCES.
    resource: "formulas",
    path,
    params,
    queryFn: ({ signal }) => httpClient.post(path, params, { signal }),
    enabled: params.texList.length > 0,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: MINUTE_MS,
    isPersisted: false,
  });
  return { ...data, isUnavailable: isError || isPaused };
}
