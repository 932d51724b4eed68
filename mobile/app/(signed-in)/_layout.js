import { PortalProvider } from "@gorhom/portal";
import { Stack } from "expo-router";
import { AccountProvider } from "../../src/components/shell/AccountProvider.js";
import { ToastHost } from "../../src/components/shell/ToastHost.js";
import { useAuthStore } from "../../src/hooks/useApp.js";

export default function SignedInLayout() {
  const user = useAuthStore((state) => state.user);
  const token = useAuthStore((state) => state.token);
  return (
    user && (
      <AccountProvider key={token} user={user} token={token}>
        <PortalProvider>
          <Stack screenOptions={{ headerShown: false }} />
        </PortalProvider>
        <ToastHost />
      </AccountProvider>
    )
  );
}
