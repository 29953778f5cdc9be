export { SceneCard } from './scene-card';
