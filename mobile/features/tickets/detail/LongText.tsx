import { find } from 'linkifyjs';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import { space } from '@/theme';
import { openAddress } from './openAddress';

const FOLDED_LINES = 10;

const isLong = (text: string): boolean =>
  text.length > 1_000 || text.split('\n').length > 2 * FOLDED_LINES;

// A bare name is left as text, since "setup.py" and "notes.zip" are valid domains too.
const WEB_LINK = /^(https?:\/\/|www\.)/i;

function withLinks(text: string): ReactNode[] {
  const links = find(text, 'url', { defaultProtocol: 'https' }).filter(({ value }) =>
    WEB_LINK.test(value),
  );
  return [
    ...links.flatMap(({ start, value, href }, index) => [
      text.slice(links[index - 1]?.end ?? 0, start),
      <Text
        key={start}
        role="link"
        color="brand"
        onPress={() => openAddress(href)}
        style={styles.link}
      >
        {value}
      </Text>,
    ]),
    text.slice(links.at(-1)?.end ?? 0),
  ];
}

/** What someone wrote: it can be selected, its web links open, and a long text starts folded. */
export function LongText({ text }: { text: string }): ReactNode {
  // A list recycles this component, so the state names the text that it is about.
  const [unfolded, setUnfolded] = useState<string>();
  const content = useMemo(() => withLinks(text), [text]);
  const folds = isLong(text);
  const folded = folds && unfolded !== text;
  return (
    <View>
      <Text
        selectable={!folded}
        numberOfLines={folded ? FOLDED_LINES : undefined}
        style={styles.text}
      >
        {content}
      </Text>
      {folds && (
        <Button
          compact
          variant="plain"
          label={t(folded ? 'ticketDetail.timeline.showMore' : 'ticketDetail.timeline.showLess')}
          onPress={() => setUnfolded(folded ? text : undefined)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'auto' },
  link: { textDecorationLine: 'underline' },
  toggle: { alignSelf: 'flex-start', marginStart: -space.md, marginBottom: -space.sm },
});
