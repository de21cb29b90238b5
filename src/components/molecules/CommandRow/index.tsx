import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Tone } from '@/assets/theme';

import { IconTile } from '@/components/atoms';
import { useTheme } from '@/context/theme';

import { ListRow } from '../ListRow';

type Props = {
  icon: LucideIcon;
  loading?: boolean;
  onPress?: () => void;
  subtitle?: string;
  title: string;
  tone?: Tone;
};

/** A ListRow with an icon tile. While loading, it shows a spinner and cannot be pressed. */
export function CommandRow({ icon, loading, onPress, tone, ...textProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ListRow
      {...textProps}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={loading ? undefined : onPress}
      trailing={
        loading ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        ) : undefined
      }
    />
  );
}
