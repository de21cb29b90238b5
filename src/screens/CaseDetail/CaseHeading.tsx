import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import type { CaseFile } from '@/domain/types';

import { Column, Typography } from '@/components/atoms';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';

type Props = { caseFile: CaseFile };

export function CaseHeading({ caseFile }: Props): ReactNode {
  const { t } = useTranslation();
  const { membersById } = useWorkingSet();
  const details = [
    `${t(`cases.helpTypes.${caseFile.helpType}`)} · ${caseFile.welfareOffice}`,
    t('cases.reference', { reference: caseFile.clientRef }),
    t('cases.caseLead', { name: membersById.get(caseFile.caseLeadId)?.displayName }),
  ];
  return (
    <Column gap={1}>
      <Typography role="heading" variant="title">
        {caseFile.name}
      </Typography>
      {details.map((detail) => (
        <Typography color="muted" key={detail} variant="caption">
          {detail}
        </Typography>
      ))}
    </Column>
  );
}
