import { createContext, type PropsWithChildren, use, useCallback, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Fill } from '../layout/Row';
import { radius, spacing } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Omit it for a dialog that only informs. */
  dismissLabel?: string;
  isDestructive?: boolean;
}

type OpenConfirmation = Confirmation & { onAnswer: (isConfirmed: boolean) => void };
type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation>(() => {
  throw new Error('useConfirmation requires a ConfirmationProvider ancestor');
});

export const useConfirmation = (): RequestConfirmation => use(ConfirmationContext);

const ConfirmationDialog = (props: OpenConfirmation) => {
  const { title, message, confirmLabel, dismissLabel, isDestructive, onAnswer } = props;
  // On iOS, Paper would resolve a percentage against a wrapper that is only as tall as the dialog.
  const maxHeight = useWindowDimensions().height * 0.8;
  return (
    <Modal
      visible
      onDismiss={() => onAnswer(false)}
      overlayAccessibilityLabel={title}
      contentContainerStyle={[styles.dialog, { maxHeight, backgroundColor: useColors().surface }]}
    >
      <ScrollView
        role="alertdialog"
        aria-label={title}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="onSurfaceVariant">{message}</Text>
        <View style={styles.buttons}>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          {dismissLabel && <Button variant="text" label={dismissLabel} onPress={() => onAnswer(false)} />}
        </View>
      </ScrollView>
    </Modal>
  );
};

export const ConfirmationProvider = ({ children }: PropsWithChildren) => {
  const [openConfirmations, setOpenConfirmations] = useState<OpenConfirmation[]>([]);
  const visibleConfirmation = openConfirmations[0];

  const requestConfirmation = useCallback<RequestConfirmation>(async (confirmation) => {
    Keyboard.dismiss();
    const isConfirmed = await new Promise<boolean>((onAnswer) =>
      setOpenConfirmations((queue) => [...queue, { ...confirmation, onAnswer }]),
    );
    setOpenConfirmations((queue) => queue.slice(1));
    return isConfirmed;
  }, []);

  return (
    <ConfirmationContext value={requestConfirmation}>
      <Fill collapsable={false} aria-hidden={visibleConfirmation !== undefined}>
        {children}
      </Fill>
      {visibleConfirmation && (
        <Portal>
          <ConfirmationDialog {...visibleConfirmation} />
        </Portal>
      )}
    </ConfirmationContext>
  );
};

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '86%', maxWidth: 400, borderRadius: radius.sheet },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.lg },
  buttons: { gap: spacing.xs, marginTop: spacing.md },
});
