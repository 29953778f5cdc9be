import type { Effort } from '@/core/domain/task';
import type { Variants } from '@/core/domain/variants';

/** The undo toast's message after a completion. `{name}` stands for the pet's name. */
export const COMPLETION_LINES: Record<Effort, Variants<string>> = {
  tiny: ['Done. {name} noticed.', 'Done. {name} perked up.', 'Done. Little ones count.'],
  small: ['Done. {name} loved that.', 'Done. {name} is purring.', 'Done. {name} is pleased.'],
  medium: ['Done. {name} is beaming.', 'Done. {name} did a hop.', 'Done. {name} is so proud.'],
  large: ['Done. {name} is dancing!', 'Done. {name} is in awe!', 'Done. That was a big one!'],
};
