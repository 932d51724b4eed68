import { Image } from "expo-image";
import { useAccount } from "../../hooks/useAccount.js";

/** Shows a file URL from a response, or a local URI. */
export function RemoteImage({ url, label, ...props }) {
  const uri = useAccount().httpClient.resolveUrl(url);
  // The signature in the query changes over time while the file does not, so it is left out of the cache key.
  return <Image source={{ uri, cacheKey: uri.split("?")[0] }} accessibilityLabel={label} {...props} />;
}
