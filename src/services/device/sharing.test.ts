import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { deviceSharing } from './sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(`PDF of ${html}`);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

it('shares the printed document as a PDF under fileName', async () => {
  await deviceSharing.sharePdf({ html: '<p>Report</p>', fileName: 'Harbor-Suite.pdf' });

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect(new File(uri).name).toBe('Harbor-Suite.pdf');
  expect(await new File(uri).text()).toBe('PDF of <p>Report</p>');
  expect(options).toEqual({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
});

it('keeps only the latest export', async () => {
  await deviceSharing.sharePdf({ html: '', fileName: 'first.pdf' });
  await deviceSharing.sharePdf({ html: '', fileName: 'second.pdf' });

  expect(new Directory(Paths.cache, 'exports').list().map(({ name }) => name)).toEqual(['second.pdf']);
});

it('shares text as a message, because Android ignores the url option', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await deviceSharing.shareText('https://roomtrue.test/r/token');

  expect(share).toHaveBeenCalledWith({ message: 'https://roomtrue.test/r/token' });
});
