import type { FileService } from '@/lib/services/files';

/** Resolves to null when the user cancels. */
export function openFileDialog(acceptedTypes: string): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = acceptedTypes;
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export function createFileService(): FileService {
  const downloadUrls: string[] = [];

  function downloadZipFile(fileName: string, bytes: Uint8Array): void {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: 'application/zip' }));
    link.download = fileName;
    link.click();
    downloadUrls.push(link.href);
  }

  return {
    async pickFile() {
      const file = await openFileDialog('*/*');
      if (!file) return null;
      return {
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      };
    },
    async saveZipFile(fileName, bytes) {
      downloadZipFile(fileName, bytes);
      return 'saved';
    },
    shareZipFile: async (fileName, bytes) => downloadZipFile(fileName, bytes),
    clearCache: async () => downloadUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
  };
}
