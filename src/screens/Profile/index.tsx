import type { ReactNode } from 'react';

import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, Card, Column, Pill, Typography } from '@/components/atoms';
import { SectionHeading, SegmentedControl, StackHeader } from '@/components/molecules';
import { ScrollScreen } from '@/components/templates';
import { usePreferences } from '@/hooks/session/usePreferences';
import { useSignOut } from '@/hooks/session/useSignOut';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { members, organisation, user } = useWorkingSet();
  const [preferences, updatePreferences] = usePreferences();
  const adminCount = members.filter(({ active, role }) => active && role === 'admin').length;
  const signOut = useSignOut(user.role === 'admin' && adminCount === 1);

  return (
    <ScrollScreen header={<StackHeader title={t('auth.profile')} />}>
      <Card>
        <Column centered gap={8}>
          <Avatar large name={user.displayName} />
          <Typography centered variant="heading">
            {user.displayName}
          </Typography>
          <Typography centered color="muted" variant="caption">
            {organisation.name}
          </Typography>
          <Pill label={t(`common.roles.${user.role}`)} tone="primary" />
        </Column>
      </Card>
      <SectionHeading title={t('auth.language')} />
      <SegmentedControl
        label={t('auth.language')}
        onChange={(language) => updatePreferences({ language })}
        options={[
          { label: t('auth.system'), value: 'system' },
          { label: 'Deutsch', value: 'de' },
          { label: 'English', value: 'en' },
        ]}
        value={preferences.language}
      />
      <SectionHeading title={t('auth.theme')} />
      <SegmentedControl
        label={t('auth.theme')}
        onChange={(theme) => updatePreferences({ theme })}
        options={[
          { label: t('auth.system'), value: 'system' },
          { label: t('auth.themes.light'), value: 'light' },
          { label: t('auth.themes.dark'), value: 'dark' },
        ]}
        value={preferences.theme}
      />
      <Column grow />
      <Button
        icon={LogOut}
        label={t('auth.signOut')}
        onPress={() => void signOut()}
        variant="danger"
      />
      <Typography centered color="muted" variant="caption">
        {t('auth.privacy')}
      </Typography>
    </ScrollScreen>
  );
}
