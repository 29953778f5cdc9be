export { StorageNotice } from './storage-notice';
export { WriteFailureBanner } from './write-failure-banner';
