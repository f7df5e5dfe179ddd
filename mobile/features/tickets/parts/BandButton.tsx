import type { ComponentProps, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { radius, themedStyles } from '@/theme';

/** A screen's main action, in words, on its band. */
export function BandButton(
  props: Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'onPress'>,
): ReactNode {
  return <Button {...props} compact variant="plain" style={useStyles().pill} />;
}

const useStyles = themedStyles(({ colors, scheme }) => ({
  pill: {
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: scheme === 'dark' ? colors.bandButton : colors.card,
  },
}));
