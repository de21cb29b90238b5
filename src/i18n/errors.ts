import type { ParseKeys } from 'i18next';

import { i18n } from '.';
import * as en from './en';

/**
 * Puts a server or validation error code into the user's words, from the `errors` of any
 * translation module. In `too_long:200`, the part after the colon fills `{{limit}}`.
 */
export function translateError(errorCode: string): string {
  const [code = '', limit] = errorCode.split(':');
  const key = Object.keys(en)
    .map((moduleName) => `${moduleName}.errors.${code}`)
    .find((candidateKey) => i18n.exists(candidateKey));
  return i18n.t((key ?? 'common.errors.unknown') as ParseKeys, {
    limit: Number(limit).toLocaleString(i18n.language),
  });
}
