import { useState, type ReactElement } from 'react';

import type { Settings } from '../../../types/models';
import { Banner } from '../../components/Banner';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { PromptDialog } from '../../components/PromptDialog';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { COMMON_STRINGS } from '../../data/strings/common';
import { SETTINGS_STRINGS } from '../../data/strings/settings';
import { observerNameSchema, parseText } from '../../domain/textSchemas';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { updateSettings } from '../../operations/updateSettings';

export function RecordingSection({ settings }: { settings: Settings }): ReactElement {
  const runtime = useAppRuntime();
  const hapticsAction = useAsyncAction();
  const [isEditingName, setIsEditingName] = useState(false);

  async function saveObserverName(text: string): Promise<void> {
    await updateSettings(runtime, { observerName: parseText(observerNameSchema, text) });
    setIsEditingName(false);
  }

  return (
    <>
      <SectionLabel label={SETTINGS_STRINGS.recordingLabel} />
      <RowGroup>
        <ListRow
          icon="person-outline"
          label={SETTINGS_STRINGS.observerName}
          description={settings.observerName || SETTINGS_STRINGS.observerNameUnset}
          onPress={() => setIsEditingName(true)}
        />
        <SwitchRow
          icon="phone-portrait-outline"
          label={SETTINGS_STRINGS.haptics}
          description={SETTINGS_STRINGS.hapticsDescription}
          value={settings.isHapticsEnabled}
          onChange={(isHapticsEnabled) =>
            void hapticsAction.run(() => updateSettings(runtime, { isHapticsEnabled }))
          }
        />
      </RowGroup>
      {hapticsAction.errorMessage && <Banner tone="error" message={hapticsAction.errorMessage} />}
      {isEditingName && (
        <PromptDialog
          title={SETTINGS_STRINGS.observerName}
          message={SETTINGS_STRINGS.observerNameMessage}
          fieldLabel={SETTINGS_STRINGS.observerNameField}
          placeholder={SETTINGS_STRINGS.observerNamePlaceholder}
          initialText={settings.observerName}
          confirmLabel={COMMON_STRINGS.save}
          onSubmit={saveObserverName}
          onCancel={() => setIsEditingName(false)}
        />
      )}
    </>
  );
}
