import type { FC } from 'react';

export const WelfareOfficeField: FC<{
  errorCode?: string;
  onChange: (welfareOfficeId: string) => void;
  value: string;
}> = () => null;
