export { NotFoundScreen } from './not-found-screen';
export { NotFoundState } from './not-found-state';
