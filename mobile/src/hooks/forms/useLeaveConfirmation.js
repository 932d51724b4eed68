import { useNavigation } from "expo-router";
import { usePreventRemove, useRoute } from "expo-router/react-navigation";
import { useConfirmation } from "../useConfirmation.js";

/**
 * While `isGuarded`, any way of leaving the screen first shows `confirmation` (see useConfirmation), and
 * then calls its optional `onLeave`.
 * `canLeave` is read at that moment, for a screen that navigates away before it has rendered again.
 */
export function useLeaveConfirmation(isGuarded, confirmation, canLeave = () => false) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { key } = useRoute();
  const isOnStack = () => navigation.getState().routes.some((route) => route.key === key);
  usePreventRemove(isGuarded, async ({ data }) => {
    // A save can finish, and leave the screen, while the confirmation is open.
    if (canLeave() || ((await requestConfirmation(confirmation)) && isOnStack())) {
      confirmation.onLeave?.();
      navigation.dispatch(data.action);
    }
  });
}
