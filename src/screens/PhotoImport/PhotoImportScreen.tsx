import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { PhotoProcessing } from '../../components/PhotoProcessing';
import { Screen } from '../../components/Screen';
import { PHOTO_IMPORT_STRINGS } from '../../data/strings/capture';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ScreenProps } from '../../navigation/routes';
import { discardDraft } from '../../operations/drafts';
import { importPhoto } from '../../operations/importPhoto';
import { pickLibraryPhoto } from '../../operations/pickLibraryPhoto';

export function PhotoImportScreen({ navigation, route }: ScreenProps<'PhotoImport'>): ReactElement {
  const runtime = useAppRuntime();
  const action = useAsyncAction();
  const [photoUri, setPhotoUri] = useState<string | null>(null);

  async function pickAndImport(): Promise<void> {
    const photo = await pickLibraryPhoto(runtime, route.params);
    if (photo === null) {
      if (navigation.isFocused()) {
        navigation.goBack();
      }
      return;
    }
    setPhotoUri(photo.uri);
    const observationId = await importPhoto(runtime, { source: 'library', ...photo }, route.params);
    if (navigation.isFocused()) {
      navigation.replace('RecordEditor', { observationId });
    } else {
      await discardDraft(runtime, observationId);
    }
  }

  function pickAgain(): void {
    setPhotoUri(null);
    void action.run(pickAndImport);
  }

  const openPicker = useEffectEvent(() => void action.run(pickAndImport));
  useEffect(() => openPicker(), []);

  function renderContent(): ReactElement {
    if (action.errorMessage !== null) {
      return (
        <EmptyState
          title={PHOTO_IMPORT_STRINGS.failedTitle}
          message={action.errorMessage}
          bubbleText={PHOTO_IMPORT_STRINGS.failedBubble}
        >
          <Button label={PHOTO_IMPORT_STRINGS.pickAgain} icon="images-outline" onPress={pickAgain} />
        </EmptyState>
      );
    }
    return photoUri === null ? (
      <LoadingState message={PHOTO_IMPORT_STRINGS.picking} />
    ) : (
      <PhotoProcessing uri={photoUri} />
    );
  }

  return (
    <Screen
      title={PHOTO_IMPORT_STRINGS.title}
      hasBottomBar={photoUri !== null && action.errorMessage === null}
    >
      {renderContent()}
    </Screen>
  );
}
