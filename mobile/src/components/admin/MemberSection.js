import { View } from "react-native";
import { layout } from "../../theme/index.js";
import { AppText, Button, SectionTitle } from "../base/index.js";

/** A heading. With `onAdd` it has an add button, and `emptyText` under it while `memberCount` is 0. */
export function MemberSection({ title, addLabel, onAdd, memberCount, emptyText, children }) {
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <SectionTitle>{title}</SectionTitle>
        </View>
        {onAdd && <Button label={addLabel} icon="add" variant="tinted" isCompact onPress={onAdd} />}
      </View>
      {onAdd && memberCount === 0 && <AppText variant="secondary">{emptyText}</AppText>}
      {children}
    </View>
  );
}
