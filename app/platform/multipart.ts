/** A file on the device, as the document picker, image picker or image manipulator returns it. */
export interface LocalFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

/** Appends `file` to `formData` as the multipart part `fieldName`. */
export type AppendFilePart = (formData: FormData, fieldName: string, file: LocalFile) => Promise<void>;
