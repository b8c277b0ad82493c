import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import {
  type ImagePickerOptions,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { FilePicker, PickedFile } from '../documents';

/** A HEIC photo becomes a JPEG: by the representation on iOS, by a quality below 1 on Android. */
const IMAGE_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  quality: 0.8,
};

function getPickedFileDirectory(): Directory {
  return new Directory(Paths.cache, 'picked-files');
}

/** Moves a picker's copy into the directory that `deletePickedFiles` removes. */
async function storePickedFile(uri: string, name?: string | null): Promise<PickedFile> {
  const directory = getPickedFileDirectory();
  directory.create({ idempotent: true });
  const file = new File(uri);
  await file.move(directory);
  return { uri: file.uri, name: name ?? file.name, sizeBytes: file.size };
}

function deletePickedFiles(): void {
  const directory = getPickedFileDirectory();
  if (directory.exists) directory.delete();
}

export function createFilePicker(): FilePicker {
  // The previous process may have ended while a form was open.
  deletePickedFiles();

  return {
    async pickDocument(contentTypes) {
      const { assets } = await getDocumentAsync({ type: contentTypes, copyToCacheDirectory: true });
      return assets?.[0] ? storePickedFile(assets[0].uri, assets[0].name) : null;
    },
    async pickImage() {
      const { assets } = await launchImageLibraryAsync(IMAGE_OPTIONS);
      return assets?.[0] ? storePickedFile(assets[0].uri, assets[0].fileName) : null;
    },
    readText: ({ uri }) => new File(uri).text(),
    deletePickedFiles,
  };
}
