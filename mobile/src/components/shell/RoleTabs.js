import { Redirect } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useUser } from "../../hooks/useAccount.js";
import { useHome } from "../../hooks/home.api.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, spacing } from "../../theme/index.js";
import { Icon } from "../base/index.js";
import { formatBadgeCount } from "../base/Pill.js";
import { IsTabContext } from "../base/Screen.js";

const TAB_BAR_HEIGHT = 58;

// `countName` is the field of GET /home that the tab's badge shows.
const TABS = {
  index: { icon: "home" },
  schedule: { icon: "calendar" },
  tests: { icon: "document-text", countName: "openTestCount" },
  performance: { icon: "stats-chart" },
  doubts: { icon: "help-circle", countName: "openDoubtCount" },
  chat: { icon: "chatbubbles", countName: "unreadChatCount" },
  fees: { icon: "wallet" },
  people: { icon: "people" },
  batches: { icon: "school" },
};

function TabNavigator({ tabNames }) {
  const { t } = useTranslation();
  const { data: home } = useHome();
  const insets = useSafeAreaInsets();

  function getTabOptions(name) {
    const { icon, countName } = TABS[name];
    const count = home?.[countName];
    return {
      title: t(`tabs.${name}`),
      tabBarAccessibilityLabel: count ? `${t(`tabs.${name}`)}, ${count}` : t(`tabs.${name}`),
      tabBarBadge: count ? formatBadgeCount(count) : undefined,
      tabBarIcon: ({ focused }) => (
        <Icon name={focused ? icon : `${icon}-outline`} tone={focused ? "primary" : "neutral"} size={24} />
      ),
    };
  }

  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.textSecondary,
    // Scaled labels overlap. This is already the default on iOS.
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: "below-icon",
    tabBarLabelStyle: styles.label,
    tabBarBadgeStyle: styles.badge,
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, borderColor: colors.border },
  };
  return (
    <IsTabContext value={true}>
      <Tabs screenOptions={screenOptions}>
        {tabNames.map((name) => (
          <Tabs.Screen key={name} name={name} options={getTabOptions(name)} />
        ))}
      </Tabs>
    </IsTabContext>
  );
}

/** The bottom tabs of `userRole`. A user with another role is sent to their own. */
export function RoleTabs({ userRole, tabNames }) {
  const user = useUser();
  return user.role === userRole ? <TabNavigator tabNames={tabNames} /> : <Redirect href={`/${user.role}`} />;
}

const styles = StyleSheet.create({
  // The negative margin lets "Performance" fit one of five tabs on a screen 360 points wide.
  label: { fontSize: 11, lineHeight: 16, fontWeight: "500", marginHorizontal: -5, maxWidth: 120 },
  // Beside the icon, because a selected icon has the badge's colour.
  badge: { end: -spacing.md, backgroundColor: colors.primary, fontSize: 11 },
});
