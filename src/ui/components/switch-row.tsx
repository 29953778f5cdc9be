import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../theme';
import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <ListRow
      {...rowProps}
      isDisabled={isDisabled}
      trailing={
        <Switch
          testID="switch"
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{
            true: isDark ? colors.chartFill : colors.primary,
            false: colors.controlBorder,
          }}
          thumbColor={colors.controlThumb}
        />
      }
    />
  );
}
