import { waitFor } from '@testing-library/react-native';

import { pressButton } from './userActions';

/** Chooses sharing where the platform asks for a destination, and returns the one file that the share sheet received. */
export async function receiveSharedFile({ fileSharing }) {
  if (fileSharing.saveToDirectory) {
    await pressButton('ほかのアプリに送る');
  }
  await waitFor(() => expect(fileSharing.sharedFiles).toHaveLength(1));
  return fileSharing.sharedFiles[0];
}
