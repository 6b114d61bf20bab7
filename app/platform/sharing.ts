import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

/** Opens the system share sheet. Dismissing the sheet resolves the promise too. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Shares a PNG of the view, which needs `collapsable={false}`. `fileName` ends in `.png`. */
  shareViewAsImage(viewRef: RefObject<View | null>, fileName: string): Promise<void>;
}
