import { router, useLocalSearchParams } from 'expo-router';

import { normalizeBarcode, removeBarcodeSeparators } from '@/domain/barcode';
import type { RecordKind } from '@/domain/record';

export interface AddParameters {
  kind: RecordKind;
  /** Digits only. The form looks it up. */
  barcode?: string;
  /** The source id of a search result, which prefills the form. */
  releaseId?: string;
  /** What the user typed into a search that found nothing. */
  artist?: string;
  title?: string;
  catalogNo?: string;
}

function getText(parameter: string | string[] | undefined): string | undefined {
  return typeof parameter === 'string' ? parameter : undefined;
}

/** A link can put anything in the parameters, so an invalid one counts as absent. */
export function useAddParameters(): AddParameters {
  const { kind, barcode, releaseId, artist, title, catalogNo } = useLocalSearchParams();
  const isValidBarcode = typeof barcode === 'string' && normalizeBarcode(barcode) !== null;
  return {
    kind: kind === 'wishlist' ? 'wishlist' : 'crate',
    barcode: isValidBarcode ? removeBarcodeSeparators(barcode) : undefined,
    releaseId: getText(releaseId),
    artist: getText(artist),
    title: getText(title),
    catalogNo: getText(catalogNo),
  };
}

export function openRecordForm(parameters: AddParameters): void {
  router.push({ pathname: '/add/details', params: { ...parameters } });
}

export function returnToScanner(kind: RecordKind): void {
  router.dismissTo({ pathname: '/add', params: { kind } });
}

/** Returns to the tab from which adding began. */
export function returnToTabs(): void {
  if (router.canDismiss()) router.dismissAll();
  else router.replace('/crate');
}

/** A record pushed over the scanner would get a second tab navigator, so that closes first. */
export function openRecord(recordId: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.push(`/record/${recordId}`);
}
