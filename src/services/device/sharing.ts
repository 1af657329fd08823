import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../review-services';

/** In points. Android ignores this option and applies the document's `@page` rule. */
const IOS_PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** The receiving app can read a file after the share sheet has closed, so each export deletes the previous one. */
function resetExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

export const deviceSharing: Sharing = {
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, margins: IOS_PAGE_MARGINS });
    const file = new File(resetExportDirectory(), fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  // expo-sharing accepts only files on Android.
  async shareText(text) {
    await Share.share({ message: text });
  },
};
