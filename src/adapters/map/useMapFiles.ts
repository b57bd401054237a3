import {useEffect, useState} from 'react';

import {installMapFiles} from './installMapFiles';
import type {MapResourceUrls} from './mapStyle';

let installation: Promise<MapResourceUrls> | null = null;

/**
 * Returns null until the files are in place. They are installed once per launch; after a failure,
 * such as a full disk, the rest of the screen stays usable and the next map tries again.
 */
export function useMapFiles(): MapResourceUrls | null {
  const [urls, setUrls] = useState<MapResourceUrls | null>(null);

  useEffect(() => {
    installation ??= installMapFiles();
    installation.then(setUrls, (error: unknown) => {
      installation = null;
      console.error('installMapFiles failed', error);
    });
  }, []);

  return urls;
}
