export type ExportFileFault =
  | { cause: 'empty' | 'notText' | 'foreign' | 'truncated' | 'newer' | 'severalExports' }
  | { cause: 'damagedZip' | 'unsupportedZip' | 'jsonTooLarge' | 'photoTooLarge' }
  | { cause: 'timestampsInSeconds' }
  /** `path` is the position of the value under `data`, such as `['tasks', 3, 'dueDate']`. */
  | { cause: 'invalid'; path: PropertyKey[] };

/** A file that cannot be restored. */
export class ExportFileError extends Error {
  readonly fault: ExportFileFault;

  constructor(fault: ExportFileFault) {
    super(`export file rejected: ${JSON.stringify(fault)}`);
    this.name = 'ExportFileError';
    this.fault = fault;
  }
}
