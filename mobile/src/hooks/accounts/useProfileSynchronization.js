import { useEffect } from "react";
import { useAccount } from "../useAccount.js";
import { useApiQuery } from "../useApiQuery.js";
import { useAuthStore } from "../useApp.js";
import { useTranslation } from "../useTranslation.js";

/** Keeps the stored profile current, and tells the server which language to write notifications in. */
export function useProfileSynchronization() {
  const { httpClient, queryClient } = useAccount();
  const { language } = useTranslation();
  const updateUser = useAuthStore((state) => state.updateUser);
  const { data: profile, dataUpdatedAt } = useApiQuery("/me", {}, { isPersisted: false });

  useEffect(() => {
    if (profile) {
      updateUser(profile).catch(console.warn);
    }
  }, [profile, updateUser]);

  // `dataUpdatedAt` repeats a failed update after the next successful read.
  useEffect(() => {
    if (profile && profile.language !== language) {
      httpClient.patch("/me", { language }).then((user) => queryClient.setQueryData(["/me", {}], user), console.warn);
    }
  }, [httpClient, queryClient, language, profile, dataUpdatedAt]);
}
