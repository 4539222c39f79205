import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { renderSwiftResources } from './swiftResources';

for (const [relativePath, content] of Object.entries(renderSwiftResources())) {
  const outputPath = path.resolve(__dirname, '../ios', relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, content);
}
