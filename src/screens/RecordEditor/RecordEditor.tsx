import { StackActions, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { COLORS } from '../../../constants/colors';
import type { Draft } from '../../../types/capture';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/ToastHost';
import { DRAFT_RECOVERY_STRINGS } from '../../data/strings/capture';
import { COMMON_STRINGS } from '../../data/strings/common';
import { EDITOR_STRINGS } from '../../data/strings/recordEditor';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { discardDraft } from '../../operations/drafts';
import { deleteObservations } from '../../operations/observations';
import { EditorBody } from './EditorBody';
import { EditorFooter } from './EditorFooter';
import { useFieldScroll } from './useFieldScroll';
import { useLeaveGuard } from './useLeaveGuard';
import { useRecordForm } from './useRecordForm';
import { useSaveRecord } from './useSaveRecord';

interface RecordEditorProps {
  draft: Draft;
  isLocating: boolean;
}

export function RecordEditor({ draft, isLocating }: RecordEditorProps): ReactElement {
  const runtime = useAppRuntime();
  const form = useRecordForm(draft);
  const fieldScroll = useFieldScroll();
  const { blockedAction, cancelBlockedAction, leaveScreen } = useLeaveGuard(form.isDirty);
  const saveRecord = useSaveRecord(form, { onInvalid: fieldScroll.scrollToField, onSaved: leaveScreen });
  const [isDeleting, setIsDeleting] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const isNew = draft.origin !== null;

  async function discardAndLeave(action: NavigationAction): Promise<void> {
    // A full disk must not keep the user in the editor. The first screen then offers the remaining draft.
    await discardDraft(runtime, draft.observation.id).catch(() => undefined);
    leaveScreen(action);
  }

  async function deleteAndLeave(): Promise<void> {
    await deleteObservations(runtime, [draft.observation.id]);
    showToast('success', EDITOR_STRINGS.deleted);
    leaveScreen(StackActions.pop());
  }

  return (
    <Screen
      title={isNew ? EDITOR_STRINGS.newTitle : EDITOR_STRINGS.editTitle}
      hasBottomBar
      rightAction={
        !isNew && (
          <IconButton
            icon="trash-outline"
            label={EDITOR_STRINGS.delete}
            color={COLORS.error}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
    >
      <EditorBody form={form} fieldScroll={fieldScroll} isLocating={isLocating} footerHeight={footerHeight} />
      <EditorFooter {...saveRecord} canContinue={isNew} onHeightChange={setFooterHeight} />
      {blockedAction && (
        <ConfirmDialog
          title={isNew ? EDITOR_STRINGS.discardNewTitle : EDITOR_STRINGS.discardEditTitle}
          message={isNew ? DRAFT_RECOVERY_STRINGS.newRecordMessage : DRAFT_RECOVERY_STRINGS.editMessage}
          confirmLabel={DRAFT_RECOVERY_STRINGS.discard}
          cancelLabel={DRAFT_RECOVERY_STRINGS.resume}
          isDestructive
          onConfirm={() => discardAndLeave(blockedAction)}
          onCancel={cancelBlockedAction}
        />
      )}
      {isDeleting && (
        <ConfirmDialog
          title={EDITOR_STRINGS.deleteTitle}
          message={EDITOR_STRINGS.deleteMessage}
          confirmLabel={COMMON_STRINGS.delete}
          isDestructive
          onConfirm={deleteAndLeave}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}
