import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import ts from 'typescript';
import { expect, test } from 'vitest';

const root = fileURLToPath(new URL('..', import.meta.url));

/** A file and its web twin are one module. */
const moduleAt = (file) => path.relative(root, file).replace(/([/\\]index)?(\.web)?(\.tsx?)?$/, '');

// The linter keeps imports between packages running one way, so only those within one are followed.
function importsOf(file) {
  return ts.preProcessFile(readFileSync(file, 'utf8')).importedFiles.flatMap(({ fileName }) => {
    if (fileName.startsWith('@/')) return path.join(root, 'apps/pontiva', fileName.slice(2));
    return fileName.startsWith('.') ? path.join(path.dirname(file), fileName) : [];
  });
}

function cyclesIn(graph) {
  const [cycles, cleared] = [[], new Set()];
  function visit(name, trail) {
    if (trail.includes(name)) cycles.push([...trail.slice(trail.indexOf(name)), name].join(' → '));
    else if (!cleared.has(name)) {
      for (const imported of graph[name] ?? []) visit(imported, [...trail, name]);
      cleared.add(name);
    }
  }
  for (const name of Object.keys(graph)) visit(name, []);
  return cycles;
}

test('a cycle is found, and a module that two others share is none', () => {
  expect(cyclesIn({ a: ['b', 'd'], b: ['c', 'd'], c: ['a'] })).toEqual(['a → b → c → a']);
});

test('no module of the apps or libraries imports itself through others, not even for a type', () => {
  const files = ts.sys.readDirectory(
    root,
    ['.ts', '.tsx'],
    ['**/node_modules', '**/generated'],
    ['apps', 'lib'],
  );
  const graph = {};
  for (const file of files) {
    const own = moduleAt(file);
    const others = importsOf(file)
      .map(moduleAt)
      .filter((name) => name !== own);
    (graph[own] ??= []).push(...others);
  }
  expect(graph[path.join('apps/pontiva/app/_layout')]).toContain(
    path.join('apps/pontiva/features/shell/AppRoot'),
  );
  expect(cyclesIn(graph)).toEqual([]);
});
