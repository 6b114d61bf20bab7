import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { formatAssetIndex } from '../build/asset-index';
import { GENERATED_DIRECTORY } from '../build/output-paths';

mkdirSync(path.join(GENERATED_DIRECTORY, 'animations'), { recursive: true });
writeFileSync(path.join(GENERATED_DIRECTORY, 'assets.ts'), formatAssetIndex([]));
