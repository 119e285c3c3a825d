import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { announceText } from './announcements';
import { Tap } from './Tap';
import { Text } from './Text';
import { column, radius, space, target, useColours } from './theme';
import { getToastDurationMs } from './toast-duration';

interface Message {
  text: string;
  action?: { label: string; onPress: () => void };
}

/** Space to leave at the end of a list, so that its last row can be scrolled clear of a message. */
export const toastRoom = 80;

const MessageContext = createContext<Message | null>(null);
const ShowContext = createContext<(message: Message | null) => void>(() => undefined);

/** Shows a short message above the current screen's main action. */
export function useToast(): (message: Message) => void {
  return use(ShowContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<Message | null>(null);
  useEffect(() => {
    if (!message) return;
    announceText(message.text);
    let isCurrentMessage = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    void getToastDurationMs(message.action !== undefined).then((durationMs) => {
      if (isCurrentMessage) timer = setTimeout(() => setMessage(null), durationMs);
    });
    return () => {
      isCurrentMessage = false;
      clearTimeout(timer);
    };
  }, [message]);
  return (
    <ShowContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </ShowContext>
  );
}

export function ToastOutlet() {
  const message = use(MessageContext);
  const show = use(ShowContext);
  const colours = useColours();
  const action = message?.action;
  return (
    <View role="status" style={styles.place}>
      {message && (
        <View
          style={[styles.toast, { backgroundColor: colours.bar, borderColor: colours.outline }]}
        >
          <Text colour="onHeader" style={styles.text}>
            {message.text}
          </Text>
          {action && (
            <Tap
              style={styles.action}
              onPress={() => {
                show(null);
                action.onPress();
              }}
            >
              <Text variant="strong" colour="saving">
                {action.label}
              </Text>
            </Tap>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.m,
    right: space.m,
    bottom: space.m,
    pointerEvents: 'box-none',
  },
  toast: {
    ...column,
    minHeight: target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    borderWidth: 1,
    borderRadius: radius.l,
    pointerEvents: 'box-none',
  },
  text: { flex: 1, paddingVertical: space.m, pointerEvents: 'none' },
  action: { justifyContent: 'center' },
});
