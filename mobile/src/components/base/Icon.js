import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, View } from "react-native";
import { radii, tones } from "../../theme/index.js";

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, tone = "neutral", size = 20 }) {
  return <Ionicons name={name} color={tones[tone].color} size={size} aria-hidden />;
}

export function IconSquare({ name, tone = "primary", isSolid = false }) {
  return (
    <View style={[styles.square, { backgroundColor: isSolid ? tones[tone].color : tones[tone].tint }]}>
      <Icon name={name} tone={isSolid ? "inverse" : tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: 40, height: 40, borderRadius: radii.control, alignItems: "center", justifyContent: "center" },
});
