import type { ReactNode } from 'react';

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Coordinates } from '@/domain/coordinates';
import type { EntryFormValues } from '@/domain/entryForm';

import { metrics, textVariants } from '@/assets/theme';
import { Column, FieldError, IconButton, Input, Row, Typography } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { usePermission } from '@/hooks/device/usePermission';
import { usePosition } from '@/hooks/device/usePosition';

export function PlaceField(): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<EntryFormValues>();
  const {
    field: { onChange, ref, value },
    fieldState,
  } = useController({ control, name: 'place' });
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const { requestPosition, status } = usePosition();
  const { openSettings } = usePermission('location');
  const hasPosition = lat !== null && lng !== null;

  function setPosition(position?: Coordinates): void {
    setValue('lat', position?.lat ?? null);
    setValue('lng', position?.lng ?? null);
  }

  return (
    <Column gap={8}>
      <Row>
        <Column gap={0} grow>
          <Typography aria-hidden color="muted" variant="caption">
            {t('entries.place')}
          </Typography>
          <Input
            aria-label={t('entries.place')}
            onChangeText={onChange}
            placeholder={t('entries.placePlaceholder')}
            ref={ref}
            style={[styles.input, value !== '' && styles.filledInput]}
            value={value}
          />
        </Column>
        {hasPosition ? (
          <IconButton
            icon={LocateOff}
            label={t('entries.removeLocation')}
            onPress={setPosition}
            variant="soft"
          />
        ) : (
          <IconButton
            icon={LocateFixed}
            label={t('entries.useLocation')}
            loading={status === 'locating'}
            onPress={() => void requestPosition().then(setPosition)}
            variant="soft"
          />
        )}
      </Row>
      <FieldError code={fieldState.error?.message} />
      {hasPosition && (
        <Typography color="success" variant="caption">
          {t('entries.locationSaved', { lat: lat.toFixed(4), lng: lng.toFixed(4) })}
        </Typography>
      )}
      {status === 'unavailable' && (
        <Notice message={t('entries.locationUnavailable')} tone="warning" />
      )}
      {status === 'denied' && (
        <Notice
          action={{ label: t('common.openSettings'), onPress: openSettings }}
          message={t('entries.locationDenied')}
          tone="warning"
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  filledInput: { fontFamily: textVariants.strong.fontFamily },
  // The input extends up over its label to reach the minimum touch target.
  input: { marginTop: -18, minHeight: metrics.touchTarget, paddingTop: 16 },
});
