import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/theme';

interface Props {
  icon: IconName;
  title: string;
  ticket?: string;
  time?: string;
  onOpen?: () => void;
  text?: string;
  children: ReactNode;
}

/** One piece of unsent work: what it is, where it belongs and what the user typed. */
export function WorkCard({ icon, title, ticket, time, onOpen, text, children }: Props): ReactNode {
  const context = [time, ticket].filter(Boolean).join(' · ');
  const heading = (
    <>
      <Avatar icon={icon} size={36} />
      <View style={styles.words}>
        <Text strong>{title}</Text>
        {context ? (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {context}
          </Text>
        ) : null}
      </View>
    </>
  );

  return (
    <Card style={styles.card}>
      {onOpen ? (
        <Touchable
          role="button"
          aria-label={[title, ticket].filter(Boolean).join(', ')}
          onPress={onOpen}
          style={styles.heading}
        >
          {heading}
          <Icon name="chevron-forward" size={18} />
        </Touchable>
      ) : (
        <View style={styles.heading}>{heading}</View>
      )}
      {text ? (
        <Text selectable variant="small" color="textSecondary" numberOfLines={6}>
          {text}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, marginTop: 10, padding: 14, borderRadius: radius.card },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
