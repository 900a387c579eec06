import { StyleSheet } from 'react-native';
import { IconButton } from '../../../common/components/ActionButton';
import { Card } from '../../../common/components/Card';
import { InfoRow } from '../../../common/components/InfoRow';
import { COLORS, LAYOUT, SHADOW, SPACE } from '../../../constants/theme';
import { wordsOf } from '../notices';

/** A notice that can be opened or dismissed. */
export function NoticePrompt({ notice, isStaff, onOpen, onDismiss }) {
  const { icon, tone, title, body } = wordsOf(notice, isStaff);
  return (
    <Card role="status" style={styles.card}>
      <InfoRow
        icon={icon}
        tone={tone}
        title={title}
        detail={body}
        onPress={onOpen}
        style={styles.words}
      >
        {false}
      </InfoRow>
      <IconButton icon="close" label="Dismiss" color={COLORS.secondary} onPress={onDismiss} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...LAYOUT.row, ...SHADOW.raised, gap: 0, padding: SPACE.md, paddingRight: SPACE.xs },
  words: { ...LAYOUT.row, ...LAYOUT.fill },
});
