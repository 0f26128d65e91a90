import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';

import { ITEMS } from '@/content/catalog';

const EXPORT_DIRECTORY = 'dist';

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(`${EXPORT_DIRECTORY}/${path}`, 'utf8')) as Value;
}

function listFiles(directory: string, extension: string): string[] {
  const names = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  return names.filter((name) => name.endsWith(extension)).map((name) => `${directory}/${name}`);
}

/** An export names each asset by the MD5 hash of its contents. */
function getAssetPath(sourcePath: string): string {
  return `assets/${createHash('md5').update(readFileSync(sourcePath)).digest('hex')}`;
}

/** Hermes stores an ASCII string as bytes and any other string as UTF-16. */
function containsString(bytecode: Buffer, text: string): boolean {
  return bytecode.includes(text, 0, 'utf8') || bytecode.includes(Buffer.from(text, 'utf16le'));
}

function checkPlatform(platform: string, { bundle, assets }: PlatformExport): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const bytecode = readFileSync(`${EXPORT_DIRECTORY}/${bundle}`);
  const assetPaths = new Set(assets.map(({ path }) => path));

  assert.ok(sources.includes('/src/services/device-services.ts'), `${platform} bundle lacks the device services`);
  assert.deepEqual(
    sources.filter((source) => source.startsWith('/dev/')),
    [],
    `${platform} bundle contains modules from dev/`,
  );
  for (const { id, explanations } of ITEMS) {
    for (const [language, text] of Object.entries(explanations)) {
      assert.ok(containsString(bytecode, text), `${platform} bundle lacks ${id}.explanations.${language}`);
    }
  }
  for (const path of listFiles('assets/fonts', '.ttf'))
    assert.ok(assetPaths.has(getAssetPath(path)), `${platform} export lacks ${path}`);

  const byteCount = [bundle, ...assetPaths].reduce(
    (sum, path) => sum + statSync(`${EXPORT_DIRECTORY}/${path}`).size,
    0,
  );
  console.log(
    `${platform}: all fonts and content, nothing from dev/; bytecode and assets are ${(byteCount / 1e6).toFixed(2)} MB`,
  );
}

const { fileMetadata } = readJson<{ fileMetadata: Record<'android' | 'ios', PlatformExport> }>('metadata.json');
checkPlatform('android', fileMetadata.android);
checkPlatform('ios', fileMetadata.ios);
