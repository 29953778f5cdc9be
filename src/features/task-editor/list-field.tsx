import Folder from 'lucide-react-native/icons/folder';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { findRecord } from '@/core/domain/records';
import type { TaskFormValues } from '@/core/domain/task-form';
import { sortLists } from '@/core/domain/task-list';
import { useAppState } from '@/core/store/store-context';
import { ColorDot } from '@/ui/components/color-dot';
import { ListRow } from '@/ui/components/list-row';
import { RowGroup } from '@/ui/components/row-group';
import { OptionSheet } from './option-sheet';

export function ListField(): ReactElement {
  const { field } = useController<TaskFormValues, 'listId'>({ name: 'listId' });
  const lists = useAppState((state) => state.data.lists);
  const [isChoosing, setIsChoosing] = useState(false);
  const list = findRecord(lists, field.value);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={Folder}
          title="List"
          value={list?.name}
          trailing={list && <ColorDot color={list.colorHex} size={10} />}
          onPress={() => setIsChoosing(true)}
        />
      </RowGroup>
      {isChoosing ? (
        <OptionSheet
          title="List"
          options={sortLists(lists).map(({ id, name, colorHex }) => ({
            value: id,
            title: name,
            leading: <ColorDot color={colorHex} size={12} />,
          }))}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsChoosing(false)}
        />
      ) : null}
    </>
  );
}
