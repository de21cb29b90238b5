import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import type { Tone } from '@/assets/theme';

import { Button, Column, IconTile, Reveal, Typography } from '@/components/atoms';

type Props = {
  action?: { icon?: LucideIcon; label: string; onPress: () => void };
  icon: LucideIcon;
  /** For a screen that has no header. */
  largeTitle?: boolean;
  message: string;
  title: string;
  tone?: Tone;
};

/** An empty, error or no-access state: an icon, one sentence and the next action. */
export function StatePanel({ action, icon, largeTitle, message, title, tone }: Props): ReactNode {
  return (
    <Reveal style={styles.panel}>
      <IconTile icon={icon} large tone={tone} />
      <Column gap={8} style={styles.text}>
        <Typography centered role="heading" variant={largeTitle ? 'title' : 'heading'}>
          {title}
        </Typography>
        <Typography centered color="muted" variant="caption">
          {message}
        </Typography>
      </Column>
      {action && <Button variant="soft" {...action} />}
    </Reveal>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 18,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 32,
  },
  text: { alignSelf: 'stretch' },
});
