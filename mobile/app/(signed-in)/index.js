import { Redirect } from "expo-router";
import { useUser } from "../../src/hooks/useAccount.js";

export default function HomeRedirect() {
  return <Redirect href={`/${useUser().role}`} />;
}
