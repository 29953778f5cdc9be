export type { PetReaction } from './motion/reactions';
export { Pet } from './pet';
export { PetCard } from './pet-card';
export { PetFace } from './pet-face';
export { PetScene } from './pet-scene';
export { PetStage, type PetResponse } from './pet-stage';
