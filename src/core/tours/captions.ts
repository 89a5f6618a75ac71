import { WebVTTParser, type TreeNode, type TreeNodeObjectTagNameWithRt } from "webvtt-parser";

export interface Caption {
  startSec: number;
  endSec: number;
  text: string;
}

/** The parser's default table leaves the semicolon of each reference in the text. */
const CHARACTER_REFERENCES = {
  "&amp;": "&",
  "&lt;": "<",
  "&gt;": ">",
  "&quot;": '"',
  "&apos;": "'",
  "&nbsp;": "\u00A0",
  "&lrm;": "\u200E",
  "&rlm;": "\u200F",
};

function getPlainText(node: TreeNode<TreeNodeObjectTagNameWithRt>): string {
  if (node.type === "object") return node.children.map(getPlainText).join("");
  return node.type === "text" ? node.value : "";
}

/** Returns the valid cues of a WebVTT file, without markup. Throws if it has errors and no valid cue. */
export function parseCaptions(text: string): Caption[] {
  const { cues, errors } = new WebVTTParser(CHARACTER_REFERENCES).parse(text);
  if (cues.length === 0 && errors.length > 0) throw new Error(`Invalid WebVTT: ${errors[0].message}`);
  return cues.map((cue) => ({
    startSec: cue.startTime,
    endSec: cue.endTime,
    text: cue.tree.children.map(getPlainText).join(""),
  }));
}

export function getCaptionText(captions: readonly Caption[], positionSec: number): string {
  return captions
    .filter(({ startSec, endSec }) => positionSec >= startSec && positionSec < endSec)
    .map(({ text }) => text)
    .join("\n");
}
