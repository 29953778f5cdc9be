export { LoadFailureScreen } from './load-failure-screen';
export { useStoreLoader } from './use-store-loader';
