/** A file that the owner chose. It is read in parts, so its size does not matter. */
export interface PickedFile {
  name: string;
  size: number;
  /** Gives fewer bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Opens the system's file picker. Null if the owner backs out. The file lasts until the next pick. */
export type FilePicker = () => Promise<PickedFile | null>;
