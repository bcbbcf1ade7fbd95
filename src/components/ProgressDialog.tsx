import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { GROUP_SPRITES } from '../data/sprites';
import { COMMON_STRINGS } from '../data/strings/common';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ProgressBar } from './ProgressBar';
import { Sprite } from './Sprite';

interface ProgressDialogProps {
  title: string;
  message?: string;
  /** 0 to 1. Without it the dialog shows a spinner. */
  fraction?: number;
  /** Without it the work cannot be cancelled. */
  onCancel?(): void;
}

export function ProgressDialog({ title, message, fraction, onCancel }: ProgressDialogProps): ReactElement {
  return (
    <Dialog
      title={title}
      onClose={() => onCancel?.()}
      buttons={
        onCancel && [
          <Button key="cancel" label={COMMON_STRINGS.cancel} variant="outlined" onPress={onCancel} />,
        ]
      }
    >
      <View style={styles.sprite}>
        <Sprite source={GROUP_SPRITES.hymenoptera} size={64} />
      </View>
      {fraction === undefined ? (
        <ActivityIndicator color={COLORS.primary} aria-label={title} />
      ) : (
        <ProgressBar fraction={fraction} label={title} />
      )}
      {message && (
        <AppText color={COLORS.textSecondary} align="center">
          {message}
        </AppText>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  sprite: { alignItems: 'center' },
});
