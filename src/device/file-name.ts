// A slash would name a folder, Android's `java.net.URI` throws on `[]|^`, and the rest are refused
// by Windows and memory cards, where the file may end up, or can disguise its extension.
const UNSAFE = /[\s\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069/\\[\]|^:*?"<>]+/g;
// File systems allow 255, and a receiving app may add to the name.
const MAX_STEM_BYTES = 200;

function shortened(stem: string): string {
  const encoder = new TextEncoder();
  let room = MAX_STEM_BYTES;
  return [...stem].filter((letter) => (room -= encoder.encode(letter).length) >= 0).join('');
}

/** A name that holds the owner's own text, made fit for any file system. The extension stays. */
export function storableName(name: string): string {
  const extension = /\.\w+$/.exec(name)?.[0] ?? '';
  const stem = name.slice(0, name.length - extension.length).replace(UNSAFE, ' ');
  return shortened(stem).replace(/^[ .]+|[ .]+$/g, '') + extension;
}
