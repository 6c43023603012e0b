import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// Files go to the cache directory and stay there: on Android, the receiving app may read a file
// after `shareAsync` has resolved.
export const sharing = {
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareTextFile({ text, fileName, mimeType }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
