import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Target from 'lucide-react-native/icons/target';
import User from 'lucide-react-native/icons/user';
import { StyleSheet } from 'react-native';

import type { CaseFile, Entry } from '@/domain/types';

import { metrics } from '@/assets/theme';
import { Avatar, Column, Icon, Row, Typography } from '@/components/atoms';
import { CardList, ListRow } from '@/components/molecules';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatDate, formatDuration, formatTimeRange } from '@/i18n/format';
import { useStackNavigation } from '@/navigation/useStackNavigation';

type Props = { caseFile: CaseFile | undefined; entry: Entry };

function DetailLine({
  icon,
  text,
}: {
  icon: LucideIcon;
  text: null | string | undefined;
}): ReactNode {
  return text ? (
    <Row>
      <Icon glyph={icon} size={18} />
      <Typography>{text}</Typography>
    </Row>
  ) : null;
}

export function VisitSummary({ caseFile, entry }: Props): ReactNode {
  const navigation = useStackNavigation();
  const { membersById } = useWorkingSet();
  const { caseId, date, durationMinutes, goalId, lat, lng, place, startTime, workerId } = entry;

  return (
    <CardList>
      {caseFile && (
        <ListRow
          leading={<Avatar name={caseFile.name} />}
          onPress={() => navigation.navigate('CaseDetail', { caseId }, { pop: true })}
          subtitle={caseFile.clientRef}
          title={caseFile.name}
        />
      )}
      <Column gap={8} style={styles.details}>
        <DetailLine icon={Calendar} text={`${formatDate(date, 'weekday')}, ${formatDate(date)}`} />
        <DetailLine
          icon={Clock}
          text={`${formatTimeRange(startTime, durationMinutes)} · ${formatDuration(durationMinutes)}`}
        />
        <DetailLine icon={User} text={membersById.get(workerId)?.displayName} />
        <DetailLine icon={MapPin} text={place} />
        {lat !== null && lng !== null && (
          <DetailLine icon={LocateFixed} text={`${lat.toFixed(4)}, ${lng.toFixed(4)}`} />
        )}
        <DetailLine icon={Target} text={caseFile?.goals.find(({ id }) => id === goalId)?.text} />
      </Column>
    </CardList>
  );
}

const styles = StyleSheet.create({
  details: { paddingVertical: metrics.cardPadding },
});
