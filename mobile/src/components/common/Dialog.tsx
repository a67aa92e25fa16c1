import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { themedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';

interface DialogProps {
  title: string;
  message?: string;
  /** Android's back button, and Escape in a browser. */
  onClose: () => void;
  children?: ReactNode;
}

/** Open while it is mounted. `Alert.alert` does nothing in a browser, so every platform uses this. */
export function Dialog({ title, message, onClose, children }: DialogProps) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.veil}>
        <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
          <View style={styles.box}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message && <AppText tone="muted">{message}</AppText>}
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps extends DialogProps {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  danger?: boolean;
  busy?: boolean;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  danger,
  busy,
  children,
  ...dialog
}: ConfirmProps) {
  const { t } = useTranslation();
  return (
    <Dialog {...dialog}>
      {children}
      <Button label={confirmLabel} look={danger ? 'danger' : 'primary'} busy={busy} onPress={onConfirm} />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        look="secondary"
        disabled={busy}
        onPress={dialog.onClose}
      />
    </Dialog>
  );
}

const useStyles = themedStyles((palette) => ({
  veil: { flex: 1, backgroundColor: palette.veil },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xl,
    paddingVertical: 64,
  },
  box: {
    width: '100%',
    maxWidth: 400,
    gap: SPACE.md,
    padding: SPACE.xxl,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
