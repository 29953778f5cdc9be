import { Platform } from 'react-native';
import type { DocumentPicker } from '@/core/services/document-picker/document-picker';
import type { FakeFiles } from './files.fake';
import type { FakeFile, FakeSharing } from './sharing.fake';

export interface FakeDocumentPicker extends DocumentPicker {
  /** The user's next choices, in order. `undefined` cancels the picker. */
  choices: (FakeFile | undefined)[];
}

async function pickFromFileInput(): Promise<FakeFile | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file && { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

/** With no queued choice, it opens a file input in the browser and picks the last export elsewhere. */
export function createFakeDocumentPicker(
  files: FakeFiles,
  sharing: FakeSharing,
): FakeDocumentPicker {
  const choices: FakeDocumentPicker['choices'] = [];
  async function pickFile(): Promise<FakeFile | undefined> {
    if (choices.length > 0) return choices.shift();
    return Platform.OS === 'web' ? pickFromFileInput() : sharing.sharedFiles.at(-1);
  }
  return {
    choices,
    async pickDocument() {
      const file = await pickFile();
      return file && { name: file.name, uri: files.addPickedFile(file.name, file.bytes) };
    },
  };
}
