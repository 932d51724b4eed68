import { removeHonorifics } from "@frontbench/shared/accounts.js";
import { StyleSheet, View } from "react-native";
import { radii, tones } from "../../theme/index.js";
import { AppText } from "./AppText.js";
import { RemoteImage } from "./RemoteImage.js";

function getInitials(name) {
  const words = removeHonorifics(name.trim()).split(/\s+/);
  const firstAndLastWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return firstAndLastWords
    .map((word) => [...word][0])
    .join("")
    .toUpperCase();
}

export function Avatar({ name, photoUrl, size = 40, tone = "primary" }) {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <AppText
        variant="bodyStrong"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </AppText>
      {photoUrl && <RemoteImage url={photoUrl} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.pill, alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
