import { useState } from 'react';

import type { ImageSource } from '@/services/covers/CoverServices';
import { importCover } from '@/services/covers/importCover';
import { useStores } from '@/stores/hooks';

export interface CoverPicker {
  status: 'idle' | 'busy' | 'denied' | 'failed';
  /** Resolves to the hash of the stored cover, or to null when there is none. */
  pickCover: (source: ImageSource) => Promise<string | null>;
}

export function useCoverPicker(): CoverPicker {
  const stores = useStores();
  const [status, setStatus] = useState<CoverPicker['status']>('idle');

  async function pickAndImport(source: ImageSource): Promise<string | null> {
    const image = await stores.services.pickImage(source);
    const hash = image.status === 'picked' ? await importCover(stores, image.uri) : null;
    setStatus(image.status === 'denied' ? 'denied' : 'idle');
    return hash;
  }

  function pickCover(source: ImageSource): Promise<string | null> {
    setStatus('busy');
    return pickAndImport(source).catch(() => {
      setStatus('failed');
      return null;
    });
  }

  return { status, pickCover };
}
