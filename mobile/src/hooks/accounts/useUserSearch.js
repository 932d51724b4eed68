import { useEffect, useState } from "react";
import { useUsers } from "./users.api.js";

const DEBOUNCE_DELAY_MS = 300;

/** The paged list of users with the optional `role`, narrowed by `searchText`. */
export function useUserSearch(role) {
  const [searchText, setSearchText] = useState("");
  const [search, setSearch] = useState("");

  useEffect(() => {
    const timer = setTimeout(() => setSearch(searchText.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  return { query: useUsers({ role, search }), searchText, setSearchText };
}
