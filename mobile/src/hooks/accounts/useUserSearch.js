import { useState } from "react";
import { useDebouncedValue } from "../useDebouncedValue.js";
import { useUsers } from "./users.api.js";

/** The paged list of users with the optional `role`, narrowed by `searchText`. */
export function useUserSearch(role) {
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  return { query: useUsers({ role, search }), searchText, setSearchText };
}
