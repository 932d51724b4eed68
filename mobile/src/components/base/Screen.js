import { router } from "expo-router";
import { createContext, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing } from "../../theme/index.js";
import { AppText } from "./AppText.js";
import { Banner } from "./Banner.js";
import { IconButton } from "./Button.js";

// Home's title says whose account is open on a shared phone, so it must not be truncated.
const TAB_TITLE_PROPS = { variant: "title", numberOfLines: 2, maxFontSizeMultiplier: 1.2 };

/** True inside the bottom tabs, where there is no back button and the tab bar covers the bottom inset. */
export const IsTabContext = createContext(false);

/** A screen that was opened by a link has no history, so it goes to Home. */
export function navigateBack() {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}

export function ScreenFooter({ children }) {
  return (
    <View style={styles.footer}>
      <View style={styles.footerContent}>{children}</View>
    </View>
  );
}

/** The frame of every screen: safe areas, header, offline banner, and a `footer` for the main action. */
export function Screen({ title, subtitle, headerRight, footer, hasOfflineBanner = true, children }) {
  const { t } = useTranslation();
  const isTab = useContext(IsTabContext);
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, insetStyle]}>
      <View style={[styles.header, isTab && styles.tabHeader]}>
        {!isTab && <IconButton icon="arrow-back" label={t("common.back")} onPress={navigateBack} />}
        <View style={layout.fill}>
          <AppText variant="heading" role="heading" numberOfLines={1} {...(isTab && TAB_TITLE_PROPS)}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
        {headerRight}
      </View>
      {hasOfflineBanner && !isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          text={t("common.offlineBanner")}
          style={styles.offlineBanner}
        />
      )}
      <View style={styles.body}>{children}</View>
      {Boolean(footer) && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: {
    ...layout.row,
    gap: spacing.xs,
    minHeight: 64,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tabHeader: { paddingLeft: spacing.lg },
  offlineBanner: { borderRadius: 0, paddingHorizontal: spacing.lg },
  body: { flex: 1, backgroundColor: colors.background },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footerContent: { ...layout.content, paddingVertical: spacing.md, gap: spacing.sm },
});
