import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Chip } from '@/ui/components/chip';
import type { FakePhotoPicker, PhotoPickerMode } from '../photo-picker.fake';
import { PanelSection } from './panel-section';

const MODES: { mode: PhotoPickerMode; label: string }[] = [
  { mode: 'picks', label: 'Picks a photo' },
  { mode: 'cancels', label: 'Photo picker cancels' },
  { mode: 'fails', label: 'Photo picker fails' },
];

export function PhotoPickerSection({ picker }: { picker: FakePhotoPicker }): ReactElement {
  const selectedMode = useStore(picker.state, (state) => state.mode);
  return (
    <PanelSection title="Photo picker">
      {MODES.map(({ mode, label }) => (
        <Chip
          key={mode}
          label={label}
          isSelected={mode === selectedMode}
          onPress={() => picker.state.setState({ mode })}
        />
      ))}
      <Chip label="Delete photo files" onPress={() => void picker.deleteImportedPhotos()} />
    </PanelSection>
  );
}
