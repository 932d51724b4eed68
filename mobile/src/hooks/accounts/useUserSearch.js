import { keepPreviousData } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { usePagedQuery } from "../useApiQuery.js";
import { useIsOnline } from "../useIsOnline.js";

const DEBOUNCE_DELAY_MS = 300;

/** The paged list of users with the optional `role`, narrowed by `searchText`. */
export function useUserSearch(role) {
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState("");
  const [search, setSearch] = useState("");

  useEffect(() => {
    const timer = setTimeout(() => setSearch(searchText.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  // Offline, the previous list would stay on screen as if it were the result.
  const placeholderData = isOnline ? keepPreviousData : undefined;
  const query = usePagedQuery("/users", { role, search }, { isPersisted: search === "", placeholderData });
  return { query, searchText, setSearchText };
}
