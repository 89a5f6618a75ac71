import { useState } from "react";

import { formatExportFileName } from "@/core/backup/formatExportFileName";

import { useActiveLocation } from "../location/ActiveLocationProvider";
import { useNotices } from "../NoticeProvider";
import { useServices } from "../services";

interface FileExport {
  isExporting: boolean;
  /** Hands the text to the user as a dated file, and shows a notice if that or `createText` fails. */
  exportFile(createText: () => string | Promise<string>): Promise<void>;
}

const FILE_TYPES = {
  backup: { extension: "json", mimeType: "application/json" },
  log: { extension: "csv", mimeType: "text/csv" },
};

export function useFileExport(subject: keyof typeof FILE_TYPES): FileExport {
  const { documents } = useServices();
  const { showNotice } = useNotices();
  const { timeZone } = useActiveLocation();
  const [isExporting, setIsExporting] = useState(false);

  return {
    isExporting,
    async exportFile(createText) {
      const { extension, mimeType } = FILE_TYPES[subject];
      const fileName = formatExportFileName(subject, extension, Date.now(), timeZone);
      setIsExporting(true);
      try {
        const outcome = await documents.saveDocument({ fileName, mimeType, text: await createText() });
        if (outcome === "downloaded") showNotice(`Downloading ${fileName}`);
      } catch {
        showNotice("The file could not be made. Check that this device has free space.");
      }
      setIsExporting(false);
    },
  };
}
