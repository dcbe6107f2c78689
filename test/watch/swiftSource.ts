import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const TARGET_DIRECTORY = path.join(__dirname, '../../targets/watch');

registerDynamicLanguage({ swift });

export const SWIFT_FILE_NAMES = readdirSync(TARGET_DIRECTORY).filter((name) =>
  name.endsWith('.swift'),
);

export function readSwiftFile(fileName: string): string {
  return readFileSync(path.join(TARGET_DIRECTORY, fileName), 'utf8');
}

function listNodes(node: SgNode): SgNode[] {
  return [node, ...node.children().flatMap(listNodes)];
}

/** The parser marks text that it cannot read as ERROR, and inserts a missing token with no text. */
export function findSyntaxErrors(source: string): string[] {
  return listNodes(parse('swift', source).root())
    .filter((node) => node.kind() === 'ERROR' || (node.isLeaf() && node.text() === ''))
    .map((node) => `line ${node.range().start.line + 1}: ${node.kind()}`);
}

/** Returns the body of the struct, enum, class or function called `name`. */
export function findBody(fileName: string, name: string): SgNode {
  const body = listNodes(parse('swift', readSwiftFile(fileName)).root())
    .find(
      (node) =>
        /^(class|function)_declaration$/.test(String(node.kind())) &&
        node.field('name')?.text() === name,
    )
    ?.field('body');
  if (!body) throw new Error(`${fileName} does not declare ${name}`);
  return body;
}

/** Maps each property of a struct in Messages.swift to its type. */
export function readProperties(structName: string): Record<string, string | undefined> {
  const properties = findBody('Messages.swift', structName).findAll({
    rule: { kind: 'property_declaration' },
  });
  return Object.fromEntries(
    properties.map((property) => [
      property.field('name')?.text(),
      property
        .find({ rule: { kind: 'type_annotation' } })
        ?.child(1)
        ?.text(),
    ]),
  );
}

export function readEnumCases(enumName: string): string[] {
  return findBody('Messages.swift', enumName)
    .findAll({ rule: { kind: 'simple_identifier' } })
    .map((identifier) => identifier.text());
}

/** Maps each labelled string argument in a file, such as `next: "Next"`, to its text. */
export function readStringArguments(fileName: string): Record<string, string> {
  const matches = readSwiftFile(fileName).matchAll(/(\w+): "([^"]*)"/g);
  return Object.fromEntries(Array.from(matches, ([, label, text]) => [label, text]));
}
