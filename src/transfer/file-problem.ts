export type FileProblemCode =
  | 'foreign'
  | 'cutOff'
  | 'damaged'
  | 'newerFormat'
  | 'otherCurrency'
  | 'tooLarge'
  | 'notInZip'
  | 'severalInZip'
  | 'lockedZip';

/** Why a picked file cannot be used. The interface translates the code, with these details. */
export class FileProblem extends Error {
  constructor(
    readonly code: FileProblemCode,
    readonly details: Record<string, string> = {},
  ) {
    super(code);
  }
}
