import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useNotices, type Notice } from "@/state/NoticeProvider";
import { useStoreValue } from "@/state/store";
import { SPACING } from "@/theme/metrics";

import { Hint } from "./Hint";
import { useNoticePlacement } from "./useNoticePlacement";

const NOTICE_DURATION_MS = 6000;
const ACTION_NOTICE_DURATION_MS = 10_000;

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
  const placementStyle = useNoticePlacement();
  return (
    <View role="status" style={[styles.stack, placementStyle]}>
      {notices.map((notice) => (
        <TimedNotice key={notice.message} notice={notice} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { position: "absolute", gap: SPACING.sm, paddingHorizontal: SPACING.md, pointerEvents: "box-none" },
});
