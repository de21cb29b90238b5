import type { ReactNode } from 'react';

import ClockAlert from 'lucide-react-native/icons/clock-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import PenLine from 'lucide-react-native/icons/pen-line';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Decoration, IconTile, Pill, Row, Touchable, Typography } from '@/components/atoms';
import { SyncPill } from '@/components/molecules';
import { calculateWorkedMinutes, isEndMissing, type WorkSession } from '@/domain/workSessions';
import { formatHours } from '@/i18n/format';
import { formatBreaks, formatSessionRange } from '@/i18n/timeFormat';

type Props = { now: string; onPress?: () => void; session: WorkSession };

const METHOD_ICONS = { location: MapPin, manual: PenLine, qr: QrCode };

export function WorkSessionRow({ now, onPress, session }: Props): ReactNode {
  const { t } = useTranslation();
  const { breaks, corrected, isPending, siteName } = session;
  const method = session.method ?? 'manual';
  const methodName = t(`time.session.methods.${method}`);
  const needsEnd = isEndMissing(session, now);
  const isRunning = session.end === null && !needsEnd;

  const content = (
    <Row align="flex-start" style={styles.row}>
      <Decoration>
        <IconTile icon={METHOD_ICONS[method]} tone={isRunning ? 'success' : 'primary'} />
      </Decoration>
      <Column gap={2} grow>
        <Row gap={4} spread wrap>
          <Typography tabular variant="strong">
            {formatSessionRange(session, now)}
          </Typography>
          <Typography tabular variant="strong">
            {formatHours(calculateWorkedMinutes(session, now))}
          </Typography>
        </Row>
        <Typography color="muted" variant="caption">
          {siteName ? `${methodName} · ${siteName}` : methodName}
        </Typography>
        {breaks.length > 0 && (
          <Typography color="muted" variant="caption">
            {formatBreaks(breaks)}
          </Typography>
        )}
        {(needsEnd || corrected || isPending) && (
          <Row gap={6} style={styles.pills} wrap>
            {needsEnd && (
              <Pill icon={ClockAlert} label={t('time.missingEnd.label')} tone="warning" />
            )}
            {corrected && <Pill icon={PenLine} label={t('time.account.corrected')} />}
            {isPending && <SyncPill state="pending" />}
          </Row>
        )}
      </Column>
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  pills: { marginTop: 4 },
  row: { paddingVertical: 13 },
});
