import { formatCount } from '@/core/domain/format';
import { useAppState } from '@/core/store/store-context';

/** "1 new letter", "3 new letters". Undefined when every letter has been read. */
export function useUnreadLabel(): string | undefined {
  const letters = useAppState((state) => state.data.letters);
  const unreadCount = letters.filter((letter) => !letter.read).length;
  return unreadCount > 0 ? formatCount(unreadCount, 'new letter') : undefined;
}
