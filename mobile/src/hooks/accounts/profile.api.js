import { setCachedData } from "../../services/cacheUpdates.js";
import { useServerQuery } from "../useServerQuery.js";

const PROFILE = { resource: "profile", path: "/me" };

/** The auth store keeps the phone's copy of the profile. */
export const useProfile = () => useServerQuery({ ...PROFILE, isPersisted: false });

/** Each of these routes answers with the whole profile. */
function createProfileMutation(sendRequest) {
  return {
    resources: ["users"],
    sendRequest,
    updateCache: (queryClient, profile) => setCachedData(queryClient, PROFILE, profile),
  };
}

/** `photo` is a picked image, or null to remove the photo. */
export const UPDATE_PROFILE = createProfileMutation(async (client, { photo, ...changes }) =>
  client.patch("/me", { ...changes, photoUrl: photo && (await client.uploadFile(photo)) }),
);
export const CHANGE_PASSWORD = createProfileMutation((client, passwords) => client.put("/me/password", passwords));
export const REQUEST_DELETION = createProfileMutation((client) => client.put("/me/deletion-request", {}));
export const WITHDRAW_DELETION_REQUEST = createProfileMutation((client) => client.delete("/me/deletion-request"));
