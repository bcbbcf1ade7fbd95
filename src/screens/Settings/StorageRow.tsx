import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import type { FileSystem } from '../../../types/services';
import { ListRow } from '../../components/ListRow';
import { SETTINGS_STRINGS } from '../../data/strings/settings';
import { formatByteSize } from '../../domain/byteSize';
import { useAppServices } from '../../hooks/useAppRuntime';

interface StorageTexts {
  value: string;
  description?: string;
}

/** The documents directory holds the photos and the database. */
async function describeStorage(fileSystem: FileSystem): Promise<StorageTexts> {
  try {
    const usedBytes = await fileSystem.getDirectorySize(fileSystem.getDocumentUri(''));
    const availableBytes = await fileSystem.getAvailableBytes();
    return {
      value: formatByteSize(usedBytes),
      description:
        availableBytes === null
          ? undefined
          : SETTINGS_STRINGS.formatAvailableStorage(formatByteSize(availableBytes)),
    };
  } catch {
    return { value: SETTINGS_STRINGS.storageUnknown };
  }
}

/** Measures whenever the screen gains focus, so that it includes an archive imported from here. */
export function StorageRow(): ReactElement {
  const { fileSystem } = useAppServices();
  const [texts, setTexts] = useState<StorageTexts>({ value: SETTINGS_STRINGS.storageLoading });

  useFocusEffect(
    useCallback(() => {
      void describeStorage(fileSystem).then(setTexts);
    }, [fileSystem]),
  );

  return <ListRow icon="server-outline" label={SETTINGS_STRINGS.storageUsed} {...texts} />;
}
