import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { ErrorState } from "../src/components/base/index.js";
import { UpdateRequiredScreen } from "../src/components/shell/UpdateRequiredScreen.js";
import { useDeletedAccountErasure } from "../src/hooks/accounts/useDeletedAccountErasure.js";
import { useApp, useAuthStore } from "../src/hooks/useApp.js";
import { layout } from "../src/theme/index.js";

/** expo-router renders this in place of a screen that throws. */
export function ErrorBoundary({ error, retry }) {
  return (
    <SafeAreaView>
      <ErrorState error={error} onRetry={retry} />
    </SafeAreaView>
  );
}

export default function RootLayout() {
  const isSignedIn = useAuthStore((state) => state.user !== null);
  const requiredUpdate = useStore(useApp().appUpdateStore, (state) => state.requiredUpdate);
  useDeletedAccountErasure();
  return (
    <GestureHandlerRootView style={layout.fill}>
      <KeyboardProvider>
        <StatusBar style="dark" />
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(signed-in)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="auth/sign-in" />
            <Stack.Screen name="auth/code" />
            <Stack.Screen name="auth/password-reset" />
          </Stack.Protected>
        </Stack>
        {requiredUpdate && <UpdateRequiredScreen appUpdateUrl={requiredUpdate.appUpdateUrl} />}
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
