import type { TFunction } from 'i18next';

import type { DroppedValue } from '@/domain/import/importResult';

export function getFieldLabel(t: TFunction, field: DroppedValue['field']): string {
  switch (field) {
    case 'favorite':
      return t('record.badges.favorite');
    case 'other':
      return t('record.formats.other');
    case 'playCount':
    case 'lastPlayedAt':
    case 'createdAt':
    case 'kind':
    case 'releaseId':
      return t(`import.fields.${field}`);
    default:
      return t(`record.fields.${field}`);
  }
}
