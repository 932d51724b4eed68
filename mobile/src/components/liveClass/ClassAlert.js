import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { useAdapters } from "../../hooks/useApp.js";
import { Banner } from "../base/index.js";

/** A Banner across the teacher's screen. It vibrates once, because the teacher may be facing the board. */
export function ClassAlert(props) {
  const { haptics } = useAdapters();
  useEffect(() => {
    haptics.notificationAsync("error");
  }, [haptics]);
  return <Banner {...props} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});
