import { useState, type ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import type { IconName } from "@/components/Icon";
import { RoundButton } from "@/components/RoundButton";
import { formatMegabytes } from "@/core/tours/formatMedia";
import type { Tour } from "@/core/tours/tour";

import { useTourDownload } from "./useTourDownload";

interface DownloadButtonProps {
  tour: Tour;
  isConnected: boolean;
  /** Shows only the icon, for use in a row. */
  isCompact?: boolean;
  /** Applies to the full button. */
  style?: StyleProp<ViewStyle>;
}

interface DownloadAction {
  label: string;
  icon: IconName;
  onPress(): void;
  disabled?: boolean;
}

/** Starts, cancels or removes the download of `tour`. */
export function DownloadButton({ tour, isConnected, isCompact, style }: DownloadButtonProps): ReactElement {
  const { progress, startDownload, cancelDownload, removeDownload } = useTourDownload(tour);
  const [isConfirming, setIsConfirming] = useState(false);

  function getAction(): DownloadAction {
    if (progress) return { label: "Cancel download", icon: "close-circle-outline", onPress: cancelDownload };
    if (tour.downloaded) {
      return { label: "Remove download", icon: "trash-outline", onPress: () => setIsConfirming(true) };
    }
    return { label: "Download", icon: "download-outline", onPress: startDownload, disabled: !isConnected };
  }

  function confirmRemoval(): void {
    setIsConfirming(false);
    removeDownload();
  }

  const action = getAction();
  const sizeSuffix = tour.sizeBytes && !progress ? ` (${formatMegabytes(tour.sizeBytes)})` : "";
  return (
    <>
      {isCompact ? (
        <RoundButton {...action} variant="plain" label={`${action.label}: ${tour.title}`} />
      ) : (
        <Button {...action} label={action.label + sizeSuffix} style={style} />
      )}
      {isConfirming && (
        <ConfirmSheet
          title="Remove this download?"
          message={`“${tour.title}” will no longer play without a connection.`}
          confirmLabel="Remove"
          onConfirm={confirmRemoval}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
