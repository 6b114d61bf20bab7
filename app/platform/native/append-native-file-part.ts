import type { AppendFilePart } from '../multipart';

export const appendNativeFilePart: AppendFilePart = async (formData, fieldName, { uri, fileName, mimeType }) => {
  // React Native's XMLHttpRequest streams a part of this shape from disk. The DOM typings accept only a Blob.
  formData.append(fieldName, { uri, name: fileName, type: mimeType } as unknown as Blob);
};
