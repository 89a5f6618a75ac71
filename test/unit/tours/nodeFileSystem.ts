// The parts of expo-file-system that tours use, on a real directory.

import fs from "node:fs";
import path from "node:path";

export const Paths = { document: "" };
export const FileMode = { ReadOnly: "r" };

class Entry {
  constructor(...parts) {
    this.uri = path.join(...parts.map((part) => part.uri ?? part));
  }

  get name() {
    return path.basename(this.uri);
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates }) {
    fs.mkdirSync(this.uri, { recursive: intermediates });
  }

  list() {
    return fs.readdirSync(this.uri).map((name) => new Entry(this, name));
  }
}

export class File extends Entry {
  /** As on Android, it writes straight to `file` and leaves a partial file after a failure. */
  static async downloadFileAsync(url, file, { signal, onProgress }) {
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`response has status: ${response.status}`);
    const totalBytes = Number(response.headers.get("content-length") ?? -1);
    for await (const chunk of response.body) {
      fs.appendFileSync(file.uri, chunk);
      onProgress?.({ bytesWritten: file.size, totalBytes });
    }
  }

  get size() {
    return fs.statSync(this.uri).size;
  }

  text() {
    return fs.promises.readFile(this.uri, "utf8");
  }

  write(content) {
    fs.writeFileSync(this.uri, content);
  }

  open() {
    const bytes = fs.readFileSync(this.uri);
    return {
      offset: 0,
      readBytes(length) {
        return bytes.subarray(this.offset, this.offset + length);
      },
      close() {},
    };
  }
}
