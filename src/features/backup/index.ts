export { StorageNotice } from './storage-notice';
export { WriteFailureBanner } from './write-failure-banner';
export { DataGroup } from './data-group';
export { RestoreFromExportLink } from './restore-from-export-link';
