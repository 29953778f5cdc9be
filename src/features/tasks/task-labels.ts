import Flower2 from 'lucide-react-native/icons/flower-2';
import Leaf from 'lucide-react-native/icons/leaf';
import Sprout from 'lucide-react-native/icons/sprout';
import Trees from 'lucide-react-native/icons/trees';
import type { Effort, Priority } from '@/core/domain/task';
import type { IconComponent } from '@/ui/components/icon';

export const EFFORT_ICONS: Record<Effort, IconComponent> = {
  tiny: Leaf,
  small: Sprout,
  medium: Flower2,
  large: Trees,
};

export const EFFORT_LABELS: Record<Effort, string> = {
  tiny: 'Tiny',
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
};

export const PRIORITY_LABELS: Record<Priority, string> = {
  none: 'None',
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};
