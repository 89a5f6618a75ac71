import { useState, type ReactElement, type ReactNode } from "react";

import { createRequiredContext } from "./createRequiredContext";
import { createStore, type ReadableStore } from "./store";

export interface Notice {
  message: string;
  action?: { label: string; onPress(): void };
}

interface NoticeQueue {
  notices: ReadableStore<readonly Notice[]>;
  /** Shows `message` over the current screen for a few seconds. It replaces a notice with the same message. */
  showNotice(message: string, action?: Notice["action"]): void;
  dismissNotice(notice: Notice): void;
}

const [NoticeContext, useNotices] = createRequiredContext<NoticeQueue>("notices");
export { useNotices };

function createNoticeQueue(): NoticeQueue {
  const notices = createStore<readonly Notice[]>([]);
  return {
    notices,
    showNotice(message, action) {
      notices.setValue([...notices.getValue().filter((notice) => notice.message !== message), { message, action }]);
    },
    dismissNotice(dismissed) {
      notices.setValue(notices.getValue().filter((notice) => notice !== dismissed));
    },
  };
}

export function NoticeProvider({ children }: { children: ReactNode }): ReactElement {
  const [queue] = useState(createNoticeQueue);
  return <NoticeContext value={queue}>{children}</NoticeContext>;
}
