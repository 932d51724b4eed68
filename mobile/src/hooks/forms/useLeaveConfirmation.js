import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useConfirmation } from "../useConfirmation.js";

/**
 * While `isGuarded`, any way of leaving the screen first shows `confirmation` (see useConfirmation), and
 * then calls its optional `onLeave`.
 * `canLeave` is read at that moment, for a screen that navigates away before it has rendered again.
 */
export function useLeaveConfirmation(isGuarded, confirmation, canLeave = () => false) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  usePreventRemove(isGuarded, async ({ data }) => {
    if (canLeave() || (await requestConfirmation(confirmation))) {
      confirmation.onLeave?.();
      navigation.dispatch(data.action);
    }
  });
}
