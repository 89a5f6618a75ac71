import { useRef, type ReactElement, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDismissKey } from "@/hooks/useDismissKey";
import { useHistoryEntry } from "@/hooks/useHistoryEntry";
import { usePanelLayout } from "@/hooks/usePanelLayout";
import { ACTION_BAR_HEIGHT, MAX_OVERLAY_FONT_SCALE, MAX_OVERLAY_WIDTH, RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { AppText } from "./AppText";
import { FormScrollView } from "./keyboard/FormScrollView";
import { useIsKeyboardVisible } from "./keyboard/useIsKeyboardVisible";
import { MaxFontScaleContext } from "./MaxFontScaleContext";
import { useModalLayerProps } from "./modal/modalStack";
import { useDialogFocus } from "./modal/useDialogFocus";
import { Overlay } from "./Overlay";
import { RoundButton } from "./RoundButton";
import { SlideIn } from "./SlideIn";

interface SheetProps {
  title: string;
  caption?: string;
  /** Shown in place of the title, which remains the accessible name. */
  headerContent?: ReactNode;
  /** A control beside the close button. */
  headerAction?: ReactNode;
  /** Called by the close button, the scrim, Back and Escape. */
  onClose(): void;
  /** False makes it a low panel that rests on the action bar and leaves the screen behind it undimmed and usable. */
  isModal?: boolean;
  onHeightChange?(height: number): void;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

function SheetContent(props: SheetProps): ReactElement {
  const {
    title,
    caption,
    headerContent,
    headerAction,
    onClose,
    onHeightChange,
    isModal = true,
    footer,
    children,
  } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dialogRef = useRef<View>(null);
  const layerProps = useModalLayerProps(isModal);
  const isKeyboardVisible = useIsKeyboardVisible();
  const { isAtSide, width } = usePanelLayout();
  useDialogFocus(dialogRef, isModal);
  useDismissKey(onClose);

  const panelStyle = isAtSide
    ? [styles.sidePanel, { width, marginRight: Math.max(insets.right, SPACING.sm) }]
    : styles.panel;
  // A keyboard covers the bottom inset and replaces the action bar.
  const restingStyle = isModal
    ? { paddingBottom: insets.bottom }
    : [panelStyle, { marginBottom: insets.bottom + ACTION_BAR_HEIGHT }];

  return (
    <View
      ref={dialogRef}
      {...layerProps}
      // On iOS a modal view hides its siblings, so only the topmost sheet may be one.
      aria-modal={isModal && !layerProps["aria-hidden"]}
      role="dialog"
      aria-label={title}
      style={[styles.overlay, { paddingTop: insets.top + SPACING.sm }]}
    >
      {isModal && <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />}
      <SlideIn
        style={[styles.sheet, !isKeyboardVisible && restingStyle]}
        onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
      >
        <View style={styles.header}>
          <View style={styles.headerText}>
            {headerContent ?? (
              <AppText variant="cardTitle" color="accentLight" role="heading" aria-level={2}>
                {title}
              </AppText>
            )}
            {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
          </View>
          {headerAction}
          <RoundButton label="Close" icon="close" variant="plain" onPress={onClose} />
        </View>
        <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
        {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </SlideIn>
    </View>
  );
}

/**
 * A bottom sheet, shown while it is mounted. When it holds text fields, wrap the component that owns their state in
 * `Overlay`: props cross into the overlay one render late, which moves the caret of a controlled input.
 */
export function Sheet(props: SheetProps): ReactElement {
  // Outside the overlay, which mounts one render after its screen regains focus.
  useHistoryEntry(props.onClose);
  return (
    <Overlay>
      <MaxFontScaleContext value={props.isModal === false ? MAX_OVERLAY_FONT_SCALE : undefined}>
        <SheetContent {...props} />
      </MaxFontScaleContext>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    justifyContent: "flex-end",
    alignItems: "center",
    overflow: "hidden",
    pointerEvents: "box-none",
  },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_OVERLAY_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  panel: { maxHeight: "56%" },
  sidePanel: { alignSelf: "flex-end" },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
    paddingTop: 10,
    paddingBottom: SPACING.sm,
  },
  headerText: { flex: 1 },
  content: { gap: SPACING.betweenCards, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.betweenCards, borderTopWidth: 1, borderTopColor: colors.divider },
}));
