const chooseFile = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

const toPickedFile = file => ({
  name: file.name,
  size: file.size,
  reference: { name: file.name },
  readBytes: async () => new Uint8Array(await file.arrayBuffer()),
});

/** Picks with the browser's file dialog. Only a file given to `setOriginalFile` can be reopened. */
export const createFiles = () => {
  const originalFilesByName = new Map();
  let queuedFile = null;

  return {
    pickFile: async () => {
      const file = queuedFile ?? (await chooseFile());
      queuedFile = null;
      return file && toPickedFile(file);
    },
    reopenFile: async ({ name }) =>
      originalFilesByName.has(name) ? toPickedFile(originalFilesByName.get(name)) : null,

    /** Makes the next `pickFile` return this `File` without a dialog. */
    queueFile: file => {
      queuedFile = file;
    },
    setOriginalFile: file => {
      originalFilesByName.set(file.name, file);
    },
  };
};

const downloadFile = async ({ fileName, mimeType, content }) => {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  return true;
};

/** Shares a file or a text by downloading it. */
export const createShare = () => ({
  shareFile: downloadFile,
  shareText: content => downloadFile({ fileName: 'message.txt', mimeType: 'text/plain', content }),
});
