import { readdirSync } from 'node:fs';

/** Returns the URL of each screen under app/, with `recordId` in place of an `[id]` segment. */
export function listRouteUrls(recordId: string) {
  return readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => path.replace(/\([^)]*\)\//g, '').replace(/(\/?index)?\.tsx$/, ''))
    .map((route) => `/${route.replace('[id]', recordId).replace('+', '')}`)
    .sort();
}
