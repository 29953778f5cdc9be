import { strToU8 } from 'fflate';
import { createStore, type StoreApi } from 'zustand';
import { selectVariant, type Variants } from '@/core/domain/variants';
import type { PhotoPicker } from '@/core/services/photo-picker/photo-picker';
import type { FakeFiles } from './files.fake';
import samplePhotos from './sample-photos.json';

/** `sample-photos.json` holds three 800×600 drawings as base64 JPEGs. */
export type SamplePhotoName = keyof typeof samplePhotos;
export type PhotoPickerMode = 'picks' | 'cancels' | 'fails';

const SAMPLE_PHOTO_NAMES: Variants<SamplePhotoName> = ['lake', 'coffee', 'plant'];

export interface FakePhotoPicker extends PhotoPicker {
  state: StoreApi<{ mode: PhotoPickerMode; pickCount: number }>;
  /** Leaves entries whose photos are missing, as a restore from a JSON export does. */
  deleteImportedPhotos(): Promise<void>;
}

export function readSamplePhoto(name: SamplePhotoName): Uint8Array {
  return strToU8(atob(samplePhotos[name]), true);
}

/** Each pick returns the next sample photo. */
export function createFakePhotoPicker(files: FakeFiles): FakePhotoPicker {
  const state: FakePhotoPicker['state'] = createStore(() => ({ mode: 'picks', pickCount: 0 }));
  return {
    state,
    deleteImportedPhotos: () => files.clearDirectory('photos'),
    async pickPhoto() {
      const { mode, pickCount } = state.getState();
      if (mode === 'cancels') return undefined;
      if (mode === 'fails') throw new Error('pickPhoto failed because mode is "fails"');
      state.setState({ pickCount: pickCount + 1 });
      const name = selectVariant(SAMPLE_PHOTO_NAMES, pickCount);
      return files.addPickedFile(`${name}.jpg`, readSamplePhoto(name));
    },
  };
}
