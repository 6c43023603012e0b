function createFileUrl(text, mimeType) {
  return URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
}

/** Stands in for expo-print and expo-sharing. */
export const sharing = {
  /** Opens the document in a new tab, from which the browser can print it to PDF. */
  async sharePdf({ html }) {
    window.open(createFileUrl(html, 'text/html'));
  },

  async shareTextFile({ text, fileName, mimeType }) {
    const link = document.createElement('a');
    link.href = createFileUrl(text, mimeType);
    link.download = fileName;
    link.click();
  },
};
