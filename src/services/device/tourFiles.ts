import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";

import { parseCaptions } from "@/core/tours/captions";
import { isCompleteMp4 } from "@/core/tours/isCompleteMp4";
import type { TourMedia } from "@/core/tours/tour";

import type { DownloadOptions, TourFiles } from "../tours";
import { fetchText } from "./tourHttp";

/** On iOS, modules/tour-storage excludes this directory from backups. The system could empty a cache directory. */
function getRootDirectory(): Directory {
  return new Directory(Paths.document, "tours");
}

function getLayout(localPath: string): { directory: Directory; video: File; thumbnail: File; captions: File } {
  const directory = new Directory(getRootDirectory(), localPath);
  return {
    directory,
    video: new File(directory, "video.mp4"),
    thumbnail: new File(directory, "thumbnail.jpg"),
    captions: new File(directory, "captions.vtt"),
  };
}

function assertCompleteVideo(video: File): void {
  const handle = video.open(FileMode.ReadOnly);
  try {
    const isComplete = isCompleteMp4(video.size, (offset, length) => {
      handle.offset = offset;
      return handle.readBytes(length);
    });
    if (!isComplete) throw new Error(`${video.uri} is not a complete MP4 file.`);
  } finally {
    handle.close();
  }
}

function deleteDownload(localPath: string): void {
  const { directory } = getLayout(localPath);
  if (directory.exists) directory.delete();
}

/** Saves a tour in a new directory, whose name takes nothing from the manifest. A failure leaves no file. */
export async function downloadMedia(media: TourMedia, { signal, onProgress }: DownloadOptions = {}): Promise<string> {
  const localPath = randomUUID();
  const { directory, video, thumbnail, captions } = getLayout(localPath);
  try {
    directory.create({ intermediates: true });
    if (media.captionsUrl) {
      const { text } = await fetchText(media.captionsUrl);
      // Throws if the host sent anything but WebVTT.
      parseCaptions(text);
      captions.write(text);
    }
    // A tour plays without its thumbnail.
    await File.downloadFileAsync(media.thumbUrl, thumbnail, { signal }).catch(() => {});
    await File.downloadFileAsync(media.videoUrl, video, { signal, onProgress });
    assertCompleteVideo(video);
    return localPath;
  } catch (error) {
    deleteDownload(localPath);
    throw error;
  }
}

export const tourFiles: TourFiles = {
  getMedia(localPath) {
    const { video, thumbnail } = getLayout(localPath);
    return video.exists ? { videoUrl: video.uri, thumbUrl: thumbnail.uri, sizeBytes: video.size } : undefined;
  },
  readCaptions: (localPath) => getLayout(localPath).captions.text(),
  listDownloads() {
    const rootDirectory = getRootDirectory();
    return rootDirectory.exists ? rootDirectory.list().map((entry) => entry.name) : [];
  },
  deleteDownload,
};
