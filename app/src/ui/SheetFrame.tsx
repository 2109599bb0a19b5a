import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { closeOnBack } from '@/platform/back';
import { returnFocus } from '@/platform/focus';
import { KeyboardAvoidingView } from '@/platform/keyboard';
import { IconButton } from './IconButton';
import { Appear } from './motion';
import { Text } from './Text';
import { makeStyles, useWide } from './theme';
import { radius, shadow, size, space } from './tokens';
import { Touch } from './Touch';

export interface SheetFrameProps {
  title: string;
  /** Comes first, and is read out with the title. */
  message?: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays in sight under the content. */
  footer?: ReactNode;
  /** Keeps its full height whatever it holds, as search results need. */
  tall?: boolean;
  /** `false` for content that scrolls by itself. */
  scroll?: boolean;
}

/** A panel that rises from the bottom of a phone, and sits in the middle of a wide window. */
export function SheetFrame(props: SheetFrameProps & { above?: ReactNode }) {
  const { title, message, onClose, children, footer, tall, scroll = true, above } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const messageId = useId();
  const close = useEffectEvent(onClose);
  useEffect(() => closeOnBack(() => close()), []);
  useEffect(() => returnFocus, []);

  const content = (
    <>
      {!!message && (
        <Text color="muted" id={messageId}>
          {message}
        </Text>
      )}
      {children}
    </>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-describedby={message && messageId}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.stage, wide && styles.wideStage, { paddingTop: insets.top + space.xl }]}
      >
        <Appear
          style={[
            styles.panel,
            wide && styles.widePanel,
            tall && styles.tall,
            { paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <Text variant="title" level={2} style={styles.fill}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {content}
            </ScrollView>
          ) : (
            <View style={[styles.body, styles.fixedBody]}>{content}</View>
          )}
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </Appear>
        {/* After the panel, so that focus starts inside the panel. */}
        <Appear entrance="fade" style={styles.scrim}>
          <Touch aria-hidden tabIndex={-1} role="none" onPress={onClose} style={styles.fill}>
            {null}
          </Touch>
        </Appear>
      </KeyboardAvoidingView>
      {above}
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  wideStage: { justifyContent: 'center', padding: space.xl },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    backgroundColor: colors.paper,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: shadow.floating,
  },
  widePanel: {
    maxWidth: size.narrowColumn,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
  },
  tall: { height: 720 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  fill: { flex: 1 },
  body: { padding: space.lg, paddingTop: space.sm, gap: space.lg },
  fixedBody: { flexGrow: 1, flexShrink: 1 },
  footer: { padding: space.lg, paddingTop: space.xs, gap: space.sm },
}));
