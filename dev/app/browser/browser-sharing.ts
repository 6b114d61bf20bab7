import type { SharedFile, Sharing } from '@ironweek/app/platform/sharing';

function downloadUrl(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const url = URL.createObjectURL(new Blob([content], { type: mimeType }));
  downloadUrl(url, fileName);
  URL.revokeObjectURL(url);
}

/** Saves shared content as a download. */
export const browserSharing: Sharing = {
  shareFile,
  shareText: (text) => shareFile({ fileName: 'ironweek.txt', mimeType: 'text/plain', content: text }),
  async shareViewAsImage(viewRef, fileName) {
    const { captureRef } = await import('react-native-view-shot');
    downloadUrl(await captureRef(viewRef, { format: 'png', result: 'data-uri' }), fileName);
  },
};
