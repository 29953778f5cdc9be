export { DataGroup } from './data-group';
export { DataHero } from './data-hero';
export { DeleteDataScreen } from './delete-data-screen';
export { ExportScreen } from './export-screen';
export { RestoreFromExportLink } from './restore-from-export-link';
export { RestoreScreen } from './restore-screen';
export { StorageNotice } from './storage-notice';
export { WriteFailureBanner } from './write-failure-banner';
