import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePanelLayout } from "@/hooks/usePanelLayout";
import { useNotices, type Notice } from "@/state/NoticeProvider";
import { useStoreValue } from "@/state/store";
import { SPACING } from "@/theme/metrics";

import { Hint } from "./Hint";
import { noticeOffsetStore } from "./noticeOffset";

const NOTICE_DURATION_MS = 6000;
const ACTION_NOTICE_DURATION_MS = 10_000;

/** Clears the Back link of a page. */
const PAGE_OFFSET = 50;

function TimedNotice({ notice }: { notice: Notice }): ReactElement {
  const { dismissNotice } = useNotices();
  const { message, action } = notice;
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(
      () => dismissNotice(notice),
      notice.action ? ACTION_NOTICE_DURATION_MS : NOTICE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [notice, dismissNotice]);

  function runAction(): void {
    dismissNotice(notice);
    action?.onPress();
  }

  return <Hint message={message} action={action && { label: action.label, onPress: runAction }} />;
}

export function NoticeStack(): ReactElement {
  const notices = useStoreValue(useNotices().notices);
  const insets = useSafeAreaInsets();
  const { isAtSide, width } = usePanelLayout();
  const skyOffset = useStoreValue(noticeOffsetStore);
  const top = (skyOffset ?? insets.top + PAGE_OFFSET) + SPACING.sm;
  // Where the sky's top bar stands at the left, notices follow it and leave the centre clear.
  const columnStyle = skyOffset !== null && isAtSide ? { left: insets.left, width } : styles.fullWidth;
  return (
    <View role="status" style={[styles.stack, columnStyle, { top }]}>
      {notices.map((notice) => (
        <TimedNotice key={notice.message} notice={notice} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { position: "absolute", gap: SPACING.sm, paddingHorizontal: SPACING.md, pointerEvents: "box-none" },
  fullWidth: { left: 0, right: 0 },
});
