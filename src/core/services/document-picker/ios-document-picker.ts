import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from './document-picker';

export const iosDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Every type is offered, because mail and cloud apps can change a file's extension.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset && { uri: asset.uri, name: asset.name };
  },
};
