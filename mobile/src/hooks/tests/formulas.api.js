import { LIMITS } from "@frontbench/shared/limits.js";
import { keepPreviousData } from "@tanstack/react-query";
import { useAccount } from "../useAccount.js";
import { useDebouncedValue } from "../useDebouncedValue.js";
import { useServerQuery } from "../useServerQuery.js";

const EMPTY_PREVIEW = { formulas: { items: [], glyphs: {} }, errors: [] };

/** Returns {formulas, errors, isUnavailable} for TeX that is not saved yet. An error is {tex, code, command}. */
export function useFormulaPreview(texList) {
  const { httpClient } = useAccount();
  const path = "/formula-previews";
  // As text, because a new array on each render would restart the delay.
  const texListJson = JSON.stringify([...new Set(texList)].slice(0, LIMITS.formulasPerTest));
  const params = { texList: JSON.parse(useDebouncedValue(texListJson)) };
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
    gcTime: 0,
    isPersisted: false,
  });
  return { ...data, isUnavailable: isError || isPaused };
}
