import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '@/ui/components/list-row';
import { RowGroup } from '@/ui/components/row-group';
import { Sheet } from '@/ui/components/sheet';

interface OptionSheetProps<T extends string> {
  title: string;
  options: ({ value: T } & Pick<ListRowProps, 'title' | 'leading'>)[];
  value: T;
  /** Called just before `onClose`. */
  onSelect: (value: T) => void;
  onClose: () => void;
}

export function OptionSheet<T extends string>(props: OptionSheetProps<T>): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <RowGroup>
        {props.options.map(({ value, ...rowProps }) => (
          <ListRow
            key={value}
            {...rowProps}
            isSelected={value === props.value}
            onPress={() => {
              props.onSelect(value);
              props.onClose();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
