import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Banner } from '../../components/Banner';
import { layoutStyles } from '../../components/layoutStyles';
import { Screen } from '../../components/Screen';
import { IMPORT_STRINGS } from '../../data/strings/archiveImport';

interface ImportPageProps {
  /** Why the file picker failed. */
  errorMessage: string | null;
  buttons: ReactNode;
  children: ReactNode;
}

/** The scrolling layout of the steps that follow the pick. */
export function ImportPage({ errorMessage, buttons, children }: ImportPageProps): ReactElement {
  return (
    <Screen
      title={IMPORT_STRINGS.title}
      footer={
        <>
          {errorMessage && <Banner tone="error" message={errorMessage} />}
          {buttons}
        </>
      }
    >
      <ScrollView contentContainerStyle={layoutStyles.scrollContent}>{children}</ScrollView>
    </Screen>
  );
}
