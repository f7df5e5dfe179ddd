import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { space, themedStyles } from '@/theme';
import type { End } from './useTimelineScroll';

/** It floats at the edge that it leads to, so it never covers the latest entry. */
export function JumpButton({ to, onPress }: { to: End; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <IconButton
      variant="filled"
      icon={to === 'top' ? 'arrow-up' : 'arrow-down'}
      label={t(to === 'top' ? 'ticketDetail.timeline.toTop' : 'ticketDetail.timeline.toLatest')}
      onPress={onPress}
      style={[styles.floating, styles[to]]}
    />
  );
}

const useStyles = themedStyles(({ shadows }) => ({
  floating: { position: 'absolute', end: space.md, boxShadow: shadows.floating },
  top: { top: space.md },
  latest: { bottom: space.md },
}));
