import Constants from 'expo-constants';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useObservable } from '../src/data/use-observable';
import { Button } from '../src/ui/Button';
import { IconButton } from '../src/ui/IconButton';
import { Row } from '../src/ui/Row';
import { Tap } from '../src/ui/Tap';
import { Text } from '../src/ui/Text';
import { radius, space, useColours } from '../src/ui/theme';
import type { LoggedPush } from './logged-push';

const maxShown = 3;

/** Draws over the app what a phone's system would: its question, and the pushes. */
export function NotificationShade({ phone }: { phone: LoggedPush }) {
  const colours = useColours();
  const answer = useObservable(phone.question);
  const notices = useObservable(phone.notices);
  const card = [styles.card, { backgroundColor: colours.panel, borderColor: colours.outline }];
  if (!answer && notices.length === 0) return null;
  return (
    <View role="log" aria-label="Notifications" style={styles.shade}>
      {answer && (
        <View style={[card, styles.question]}>
          <Text variant="strong">Allow this app to send you notifications?</Text>
          <Row wrap>
            <Button small label="Allow" onPress={() => answer('granted')} />
            <Button small kind="plain" label="Don't allow" onPress={() => answer('denied')} />
          </Row>
        </View>
      )}
      {notices.slice(-maxShown).map((notice) => (
        <Row key={notice.id} style={card}>
          <Tap onPress={() => phone.tap(notice)} style={styles.notice}>
            <Text variant="strong">{notice.title}</Text>
            <Text variant="detail">{notice.body}</Text>
          </Tap>
          <IconButton
            glyph={X}
            colour="detail"
            label="Clear"
            onPress={() => void phone.clear(notice)}
          />
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shade: {
    position: 'absolute',
    top: Constants.statusBarHeight + space.s,
    left: space.s,
    right: space.s,
    alignItems: 'center',
    gap: space.s,
    pointerEvents: 'box-none',
  },
  card: { width: '100%', maxWidth: 420, borderWidth: 1, borderRadius: radius.l },
  question: { gap: space.s, padding: space.l },
  notice: { flex: 1, paddingVertical: space.m, paddingLeft: space.l },
});
