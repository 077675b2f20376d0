import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

// Reads the source maps of `npm run build:app`, which list every file that went into a bundle.

const NOT_FOR_RELEASE = /^\/?(dev|test|bench|server)\//;
const APP_START = /^\/?src\/start\.tsx$/;

for (const platform of ['android', 'ios']) {
  const folder = join('dist/app/_expo/static/js', platform);
  const maps = readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .map((name) => join(folder, name));
  const sources = maps.flatMap((map): string[] => JSON.parse(readFileSync(map, 'utf8')).sources);
  if (!sources.some((source) => APP_START.test(source))) {
    throw new Error(`The ${platform} source map does not list the app's own files`);
  }

  const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source));
  if (strays.length) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);

  const bytes = maps.reduce((sum, map) => sum + statSync(map.slice(0, -'.map'.length)).size, 0);
  console.log(`${platform}: ${(bytes / 1e6).toFixed(2)} MB from ${sources.length} release files`);
}
