import { useRef, type ReactElement, type ReactNode } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";

import { useDismissKey } from "@/hooks/useDismissKey";
import { useHistoryEntry } from "@/hooks/useHistoryEntry";
import { MAX_OVERLAY_WIDTH, RADII, SPACING } from "@/theme/metrics";
import { getMaxSkyFontScale } from "@/theme/skyLayout";
import { createThemedStyles } from "@/theme/theme";

import { FormScrollView } from "./keyboard/FormScrollView";
import { MaxFontScaleContext } from "./MaxFontScaleContext";
import { useModalLayerProps } from "./modal/modalStack";
import { useDialogFocus } from "./modal/useDialogFocus";
import { Overlay } from "./Overlay";
import { SheetHeader, type SheetHeaderProps } from "./SheetHeader";
import { SlideIn } from "./SlideIn";
import { useSheetPlacement } from "./useSheetPlacement";

interface SheetProps extends SheetHeaderProps {
  /** False makes it a low panel that rests on the action bar and leaves the screen behind it undimmed and usable. */
  isModal?: boolean;
  onHeightChange?(height: number): void;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

function SheetContent({ isModal = true, onHeightChange, footer, children, ...headerProps }: SheetProps): ReactElement {
  const { title, onClose } = headerProps;
  const styles = useStyles();
  const dialogRef = useRef<View>(null);
  const layerProps = useModalLayerProps(isModal);
  const { containerStyle, sheetStyle } = useSheetPlacement(isModal);
  useDialogFocus(dialogRef, isModal);
  useDismissKey(onClose);

  return (
    <View
      ref={dialogRef}
      {...layerProps}
      // On iOS a modal view hides its siblings, so only the topmost sheet may be one.
      aria-modal={isModal && !layerProps["aria-hidden"]}
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.container, containerStyle]}
    >
      {isModal && <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />}
      <SlideIn
        style={[styles.sheet, sheetStyle]}
        onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
      >
        <SheetHeader {...headerProps} />
        <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
        {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </SlideIn>
    </View>
  );
}

/**
 * A sheet or dialog, shown while it is mounted. When it holds text fields, wrap the component that owns their state in
 * `Overlay`: props cross into the overlay one render late, which moves the caret of a controlled input.
 */
export function Sheet(props: SheetProps): ReactElement {
  const { height } = useWindowDimensions();
  // Outside the overlay, which mounts one render after its screen regains focus.
  useHistoryEntry(props.onClose);
  return (
    <Overlay>
      <MaxFontScaleContext value={props.isModal === false ? getMaxSkyFontScale(height) : undefined}>
        <SheetContent {...props} />
      </MaxFontScaleContext>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { ...StyleSheet.absoluteFill, alignItems: "center", overflow: "hidden", pointerEvents: "box-none" },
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
  content: { gap: SPACING.betweenCards, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.betweenCards, borderTopWidth: 1, borderTopColor: colors.divider },
}));
