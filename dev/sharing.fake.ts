import { Platform } from 'react-native';
import type { SharingService } from '@/core/services/sharing/sharing-service';
import type { FakeFiles } from './files.fake';

export interface FakeFile {
  name: string;
  bytes: Uint8Array;
}

export interface FakeSharing extends SharingService {
  sharedFiles: FakeFile[];
}

function downloadFile({ name, bytes }: FakeFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()]));
  link.download = name;
  link.click();
}

/** Records each shared file. In the browser it also downloads the file. */
export function createFakeSharing(files: FakeFiles): FakeSharing {
  const sharedFiles: FakeFile[] = [];
  return {
    sharedFiles,
    async shareFile(uri) {
      const file = { name: uri.slice(uri.lastIndexOf('/') + 1), bytes: await files.readUri(uri) };
      sharedFiles.push(file);
      if (Platform.OS === 'web') downloadFile(file);
    },
  };
}
